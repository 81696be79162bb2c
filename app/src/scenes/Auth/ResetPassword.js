import { useState } from 'react';
import { resetInput, resetRequestInput } from '#rules/accounts/inputs';
import Button from '../../components/Button';
import EmailField from '../../components/EmailField';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { requestResetCode, resetPassword } from '../../recoil/account';
import AuthForm from './AuthForm';
import CodeField from './CodeField';
import useAuthForm from './useAuthForm';

const NO_MAIL = 'Ask a director for a reset code. If you are the only director, whoever runs the server can make one with "sims reset-password".';

const RequestStep = ({ onNext }) => {
  const form = useAuthForm({
    schema: resetRequestInput,
    onSubmit: async ({ email }) => {
      const { byEmail } = await requestResetCode(email);
      const mailed = { tone: 'primary', title: 'Check your e-mail', message: `If ${email} has an account, a code is on its way there.` };
      onNext({ notice: byEmail ? mailed : { title: 'This server sends no e-mail', message: NO_MAIL } });
    },
  });
  return (
    <AuthForm
      form={form}
      submitLabel="Send me a code"
      intro={<Text>You need a reset code, by e-mail or from a director.</Text>}
      more={<Button kind="secondary" label="I have a code" onPress={() => onNext({})} />}>
      <EmailField {...form.field('email')} enterKeyHint="send" onSubmitEditing={form.submit} />
    </AuthForm>
  );
};

const PasswordStep = ({ notice }) => {
  const form = useAuthForm({ schema: resetInput, onSubmit: resetPassword });
  return (
    <AuthForm form={form} submitLabel="Set password and sign in" intro={notice && <Notice {...notice} />}>
      <CodeField label="Reset code" {...form.field('code')} />
      <PasswordField isNew label="New password" {...form.field('password')} enterKeyHint="go" onSubmitEditing={form.submit} />
    </AuthForm>
  );
};

const ResetPassword = () => {
  const [asked, setAsked] = useState(null);
  return (
    <Screen title="Reset password" onBack={asked ? () => setAsked(null) : undefined}>
      {asked ? <PasswordStep notice={asked.notice} /> : <RequestStep onNext={setAsked} />}
    </Screen>
  );
};

export default ResetPassword;
