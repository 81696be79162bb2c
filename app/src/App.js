import { StatusBar } from 'react-native';
import Toasts from './components/Toasts';
import Navigation from './navigation/Navigation';
import Providers from './Providers';

const App = () => (
  <Providers>
    <StatusBar barStyle="light-content" />
    <Navigation />
    <Toasts />
  </Providers>
);

export default App;
