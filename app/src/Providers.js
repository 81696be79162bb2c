import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoilRoot } from 'recoil';
import { ThemeProvider } from 'styled-components/native';
import Icon from './icons/Icon';
import { themes } from './utils/theme';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

const Providers = ({ children }) => {
  const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.header }}>
      <SafeAreaProvider>
        <RecoilRoot>
          <ThemeProvider theme={theme}>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              {children}
            </PaperProvider>
          </ThemeProvider>
        </RecoilRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default Providers;
