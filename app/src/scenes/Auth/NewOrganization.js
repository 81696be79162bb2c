import { useState } from 'react';
import { organizationInput } from '#rules/accounts/inputs';
import EmailField from '../../components/EmailField';
import PasswordField from '../../components/PasswordField';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import ZoneField from '../../components/ZoneField';
import { enter } from '../../recoil/session';
import { deviceZone } from '../../services/clock';
import { newId } from '../../services/ids';
import AuthForm from './AuthForm';
import useAuthForm from './useAuthForm';

const NewOrganization = () => {
  const [id] = useState(newId);
  const form = useAuthForm({ schema: organizationInput, initial: { id, timeZone: deviceZone() }, onSubmit: (values) => enter('/orgs', values) });
  return (
    <Screen title="New organization" subtitle="You will be its director">
      <AuthForm form={form} submitLabel="Create organization">
        <TextField label="Organization name" autoCapitalize="words" {...form.field('name')} />
        <ZoneField help="Of your first site. You can add more sites later." {...form.field('timeZone')} />
        <TextField label="Your name" autoComplete="name" autoCapitalize="words" {...form.field('displayName')} />
        <EmailField {...form.field('email')} />
        <PasswordField isNew {...form.field('password')} enterKeyHint="go" onSubmitEditing={form.submit} />
      </AuthForm>
    </Screen>
  );
};

export default NewOrganization;
