import {AppRegistry} from 'react-native';
import App from './App';
import appSettings from './app.json';
import {createDeviceServices} from './src/services/device';

const services = createDeviceServices(appSettings.serverUrl);

AppRegistry.registerComponent(appSettings.name, () => () => (
  <App services={services} />
));
