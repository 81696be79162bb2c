import { useState } from 'react';
import { acceptInput, codeInput } from '#rules/accounts/inputs';
import { capitalize } from '#rules/text';
import Card from '../../components/Card';
import LabelledValue from '../../components/LabelledValue';
import PasswordField from '../../components/PasswordField';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { acceptInvite, previewInvite } from '../../recoil/account';
import { newId } from '../../services/device/ids';
import useForm from '../../utils/useForm';
import AuthForm from './AuthForm';
import CodeField from './CodeField';
import useAuthForm from './useAuthForm';

const CodeStep = ({ onFound }) => {
  const form = useAuthForm({
    schema: codeInput,
    onSubmit: async ({ code }) => onFound({ ...(await previewInvite(code)), code }),
  });
  return (
    <AuthForm form={form} submitLabel="Continue">
      <CodeField label="Invite code" help="Your director gives you this." {...form.field('code')} enterKeyHint="go" onSubmitEditing={form.submit} />
    </AuthForm>
  );
};

const AccountStep = ({ invite }) => {
  const [id] = useState(newId);
  const form = useForm({ schema: acceptInput, initial: { id, code: invite.code }, onSubmit: acceptInvite });
  return (
    <AuthForm form={form} submitLabel="Join">
      <Card gap={12}>
        <LabelledValue label="Organization" value={invite.organizationName} />
        <LabelledValue label="Role" value={capitalize(invite.role)} />
        <LabelledValue label="You will sign in as" value={invite.email} />
      </Card>
      <TextField
        label="Your name"
        help="As it should appear on your reports."
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <PasswordField isNew {...form.field('password')} enterKeyHint="go" onSubmitEditing={form.submit} />
    </AuthForm>
  );
};

const AcceptInvite = () => {
  const [invite, setInvite] = useState(null);
  return <Screen title="Accept an invite">{invite ? <AccountStep invite={invite} /> : <CodeStep onFound={setInvite} />}</Screen>;
};

export default AcceptInvite;
