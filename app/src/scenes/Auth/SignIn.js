import { useRef } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { signInInput } from '#rules/accounts/inputs';
import Button from '../../components/Button';
import EmailField from '../../components/EmailField';
import LinkRow from '../../components/LinkRow';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import LineIcon from '../../icons/LineIcon';
import { signIn } from '../../recoil/account';
import { useSession } from '../../recoil/session';
import UndeliveredWork from '../Sync/UndeliveredWork';
import AuthForm from './AuthForm';
import useAuthForm from './useAuthForm';

const SignIn = ({ navigation }) => {
  const { colors } = useTheme();
  const { endedBecause } = useSession();
  const password = useRef(null);
  const form = useAuthForm({ schema: signInInput, onSubmit: signIn });

  const crest = (
    <Brand row gap={10}>
      <LineIcon name="incidents" color={colors.onHeader} size={36} />
      <Stack grow gap={0}>
        <Text bold tone="onHeader">
          SIMS
        </Text>
        <Text variant="caption" tone="onHeaderMuted">
          Security incident management
        </Text>
      </Stack>
    </Brand>
  );
  const more = (
    <Stack gap={10}>
      <Button kind="quiet" label="Forgot your password?" onPress={() => navigation.navigate('ResetPassword')} />
      <LinkRow
        icon="ticket-confirmation-outline"
        label="Accept an invite"
        detail="Join with a code from your director"
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      <LinkRow
        icon="domain"
        label="New organization"
        detail="Set one up and become its director"
        onPress={() => navigation.navigate('NewOrganization')}
      />
    </Stack>
  );

  return (
    <Screen title="Sign in" crest={crest}>
      <AuthForm form={form} submitLabel="Sign in" intro={Boolean(endedBecause) && <Notice message={endedBecause} />} more={more}>
        <EmailField {...form.field('email')} enterKeyHint="next" onSubmitEditing={() => password.current.focus()} />
        <PasswordField {...form.field('password')} ref={password} enterKeyHint="go" onSubmitEditing={form.submit} />
      </AuthForm>
      <UndeliveredWork />
    </Screen>
  );
};

const Brand = styled(Stack)`
  padding: 12px 0 8px;
`;

export default SignIn;
