import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { passwordChangeInput, profileInput } from '#rules/accounts/inputs';
import FormSheet from '../../components/FormSheet';
import LinkRow from '../../components/LinkRow';
import PasswordField from '../../components/PasswordField';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Stack from '../../components/Stack';
import TextField from '../../components/TextField';
import { changePassword, changeProfile } from '../../recoil/account';
import { useSession } from '../../recoil/session';
import useForm from '../../utils/useForm';
import MemberRow from '../Settings/MemberRow';
import PasswordHistory from './PasswordHistory';
import SignOut from './SignOut';

const NameSheet = ({ member, onClose }) => {
  const form = useForm({ schema: profileInput, initial: { displayName: member.displayName }, onSubmit: changeProfile });
  return (
    <FormSheet title="Change your name" form={form} onClose={onClose}>
      <TextField label="Your name" help="The audit trail keeps your earlier name." autoCapitalize="words" {...form.field('displayName')} />
    </FormSheet>
  );
};

const PasswordSheet = ({ onClose }) => {
  const form = useForm({
    schema: passwordChangeInput,
    onSubmit: async (values) => {
      await changePassword(values);
      showMessage({ message: 'Password changed. Your other devices are signed out.', type: 'success' });
    },
  });
  return (
    <FormSheet title="Change your password" form={form} onClose={onClose}>
      <PasswordField label="Current password" {...form.field('currentPassword')} />
      <PasswordField isNew label="New password" {...form.field('password')} />
    </FormSheet>
  );
};

const Account = () => {
  const { member, organization, serverUrl } = useSession();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <Screen title="Account" subtitle={`${organization.name} · ${serverUrl}`}>
      <ScrollBody gap={24}>
        <Stack gap={10}>
          <MemberRow member={member} />
          <LinkRow icon="pencil-outline" label="Change name" onPress={() => setSheet('name')} />
          <LinkRow icon="lock-outline" label="Change password" detail="Signs out your other devices" onPress={() => setSheet('password')} />
          <SignOut />
        </Stack>
        <PasswordHistory />
      </ScrollBody>
      {sheet === 'name' && <NameSheet member={member} onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
};

export default Account;
