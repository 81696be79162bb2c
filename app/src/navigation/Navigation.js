import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { useSession } from '../recoil/session';
import auth from '../scenes/Auth/feature';
import HomeTabs from './HomeTabs';
import { linkingFor } from './linking';
import ScreenStack from './ScreenStack';

const DOCUMENT_TITLE = { formatter: (options) => (options?.title ? `${options.title} · SIMS` : 'SIMS') };

const Navigation = () => {
  const { ready, member } = useSession();
  const { dark, colors } = useTheme();
  const signedIn = Boolean(member);
  const linking = useMemo(() => linkingFor(signedIn), [signedIn]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...colors, card: colors.sheet, border: colors.line, notification: colors.accent } }),
    [dark, colors]
  );
  if (!ready) return null;
  // The key drops every screen of one member before the next signs in.
  return (
    <NavigationContainer key={member?.id} linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      {member ? <HomeTabs role={member.role} /> : <ScreenStack screens={auth.screens} />}
    </NavigationContainer>
  );
};

export default Navigation;
