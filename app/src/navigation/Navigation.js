import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { useSession } from '../recoil/session';
import auth from '../scenes/Auth/feature';
import { textSize } from '../utils/theme';
import HomeTabs from './HomeTabs';
import { linkingFor } from './linking';
import ScreenStack from './ScreenStack';

const NARROW = { columnWidth: textSize(480) };
const DOCUMENT_TITLE = { formatter: (options) => (options?.title ? `${options.title} · SIMS` : 'SIMS') };

const Navigation = () => {
  const { ready, member } = useSession();
  const { dark, colors } = useTheme();
  const role = member?.role;
  const linking = useMemo(() => linkingFor(role), [role]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...colors, card: colors.sheet, border: colors.line, notification: colors.accent } }),
    [dark, colors]
  );
  if (!ready) return null;
  // The key drops every screen of one member before the next signs in.
  return (
    <NavigationContainer key={member?.id} linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      {member ? (
        <HomeTabs role={role} />
      ) : (
        <ThemeProvider theme={NARROW}>
          <ScreenStack screens={auth.screens} />
        </ThemeProvider>
      )}
    </NavigationContainer>
  );
};

export default Navigation;
