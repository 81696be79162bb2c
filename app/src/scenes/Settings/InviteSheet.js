import { useState } from 'react';
import { inviteInput } from '#rules/accounts/inputs';
import EmailField from '../../components/EmailField';
import FormSheet from '../../components/FormSheet';
import { createInvite } from '../../recoil/members';
import { newId } from '../../services/device/ids';
import useForm from '../../utils/useForm';
import RoleField from './RoleField';

const InviteSheet = ({ onInvited, onClose }) => {
  const [id] = useState(newId);
  const form = useForm({
    schema: inviteInput,
    initial: { id, role: 'officer' },
    onSubmit: async (values) => onInvited(await createInvite(values)),
  });
  return (
    <FormSheet title="Invite a member" form={form} submitLabel="Create invite" onClose={onClose}>
      <EmailField help="They will sign in with this address. Any earlier invite to it stops working." autoComplete="off" {...form.field('email')} />
      <RoleField {...form.field('role')} />
    </FormSheet>
  );
};

export default InviteSheet;
