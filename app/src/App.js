import { StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import CrashBoundary from './components/CrashBoundary';
import Toasts from './components/Toasts';
import Navigation from './navigation/Navigation';
import Providers from './Providers';
import { color } from './utils/theme';

// For a fault outside any one screen, such as in a banner.
const onBarePage = (wayOut) => <BarePage>{wayOut}</BarePage>;

const App = () => (
  <Providers>
    <StatusBar barStyle="light-content" />
    <CrashBoundary frame={onBarePage}>
      <Navigation />
    </CrashBoundary>
    <Toasts />
  </Providers>
);

const BarePage = styled(SafeAreaView)`
  flex: 1;
  background-color: ${color('sheet')};
`;

export default App;
