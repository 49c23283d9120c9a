// The entry of debug builds: the phone's own services, talking to `npm run dev`.
import {AppRegistry} from 'react-native';
import App from '../App';
import appSettings from '../app.json';
import {createDeviceServices} from '../src/services/device';
import {createPollingNotifier} from './standIns/pollingNotifier.js';

const services = {
  ...createDeviceServices('http://localhost:4000'),
  notifier: createPollingNotifier(),
};

AppRegistry.registerComponent(appSettings.name, () => () => (
  <App services={services} />
));
