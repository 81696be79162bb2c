import { useState } from 'react';
import { memberChangeInput } from '#rules/accounts/inputs';
import Button from '../../components/Button';
import FormSheet from '../../components/FormSheet';
import LinkRow from '../../components/LinkRow';
import { changeMember, issueResetCode } from '../../recoil/members';
import useForm from '../../utils/useForm';
import CodeSheet from './CodeSheet';
import ConfirmSheet from '../../components/ConfirmSheet';
import RoleField, { DUTIES } from './RoleField';

const RoleSheet = ({ member, isSelf, onClose }) => {
  const form = useForm({ schema: memberChangeInput, initial: { role: member.role }, onSubmit: (wanted) => changeMember(member.id, wanted) });
  const message = isSelf && 'If you step down, only another director can make you one again.';
  return (
    <FormSheet title={`Role of ${member.displayName}`} message={message} form={{ ...form, dirty: false }} onClose={onClose}>
      <RoleField {...form.field('role')} />
    </FormSheet>
  );
};

const MemberActions = ({ member, isSelf }) => {
  const [sheet, setSheet] = useState(null);
  const [reset, setReset] = useState(null);
  const close = () => setSheet(null);
  const name = member.displayName;

  const confirmations = {
    reset: {
      title: 'Issue a reset code?',
      message: `${name} will be signed out everywhere, and will see that you issued it. Hand the code to nobody else: it opens their account.`,
      submitLabel: 'Issue code',
      onConfirm: async () => setReset(await issueResetCode(member.id)),
    },
    deactivate: {
      danger: true,
      title: isSelf ? 'Deactivate yourself?' : `Deactivate ${name}?`,
      message:
        'The account is shut out at once, and work still waiting on its phone is not sent. Its reports stay on record. A director can reactivate it.',
      submitLabel: 'Deactivate account',
      onConfirm: () => changeMember(member.id, { active: false }),
    },
    reactivate: {
      title: `Reactivate ${name}?`,
      message: `They can then sign in again with their password, as ${member.role}.`,
      submitLabel: 'Reactivate account',
      onConfirm: () => changeMember(member.id, { active: true }),
    },
  };

  return (
    <>
      <LinkRow icon="badge-account-outline" label="Change role" detail={DUTIES[member.role]} onPress={() => setSheet('role')} />
      {member.active && !isSelf && (
        <LinkRow icon="lock-reset" label="Issue a reset code" detail="For a forgotten password" onPress={() => setSheet('reset')} />
      )}
      {member.active ? (
        <Button kind="danger" icon="account-off-outline" label="Deactivate" onPress={() => setSheet('deactivate')} />
      ) : (
        <Button kind="secondary" icon="account-check-outline" label="Reactivate" onPress={() => setSheet('reactivate')} />
      )}
      {sheet === 'role' && <RoleSheet member={member} isSelf={isSelf} onClose={close} />}
      {confirmations[sheet] && <ConfirmSheet {...confirmations[sheet]} onClose={close} />}
      {reset && !sheet && <CodeSheet title="Reset code" grant={reset} holder={name} action="Forgot your password?" onClose={() => setReset(null)} />}
    </>
  );
};

export default MemberActions;
