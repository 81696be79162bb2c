import { useState } from 'react';
import { organizationInput } from '#rules/accounts/inputs';
import EmailField from '../../components/EmailField';
import PasswordField from '../../components/PasswordField';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import ZoneField from '../../components/ZoneField';
import { createOrganization } from '../../recoil/account';
import { deviceZone } from '../../services/session/clock';
import { newId } from '../../services/device/ids';
import AuthForm from './AuthForm';
import CodeField from './CodeField';
import useAuthForm from './useAuthForm';

const NewOrganization = ({ route }) => {
  const [id] = useState(newId);
  const initial = { id, timeZone: deviceZone(), setupCode: route.params?.setupCode };
  // Most servers need no code, and the set-up link brings its own, so the field appears only once the server asks for one.
  const [asksForCode, setAsksForCode] = useState(false);
  const create = async (values) => {
    try {
      await createOrganization(values);
    } catch (problem) {
      if (problem.fields?.setupCode) setAsksForCode(true);
      throw problem;
    }
  };
  const form = useAuthForm({ schema: organizationInput, initial, onSubmit: create });
  const codeField = form.field('setupCode');
  return (
    <Screen title="New organization" subtitle="You will be its director">
      <AuthForm form={form} submitLabel="Create organization">
        <TextField label="Organization name" autoCapitalize="words" {...form.field('name')} />
        <ZoneField help="Of your first site. You can add more sites later." {...form.field('timeZone')} />
        <TextField label="Your name" autoComplete="name" autoCapitalize="words" {...form.field('displayName')} />
        <EmailField {...form.field('email')} />
        <PasswordField isNew {...form.field('password')} enterKeyHint="go" onSubmitEditing={form.submit} />
        {(asksForCode || Boolean(codeField.error)) && (
          <CodeField label="Set-up code" help="It is the end of the set-up link." {...codeField} enterKeyHint="go" onSubmitEditing={form.submit} />
        )}
      </AuthForm>
    </Screen>
  );
};

export default NewOrganization;
