import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';
import { startAlerts } from './src/services/alerts/receiver';
import { keepAppForOffline } from './src/services/device/shell.web';

keepAppForOffline();
startAlerts();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
