import {AppRegistry} from 'react-native';
import App from './App';
import appSettings from './app.json';
import {createDeviceServices} from './src/services/device';
import {releaseServerUrl} from './src/services/serverUrl';

const services = createDeviceServices(releaseServerUrl(appSettings.serverUrl));

AppRegistry.registerComponent(appSettings.name, () => () => (
  <App services={services} />
));
