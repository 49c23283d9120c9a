import {AppRegistry} from 'react-native';
import App from '../../App';
import {createBrowserServices} from './browserServices.js';

export function startApp(rootTag) {
  AppRegistry.registerComponent('Sevabahi', () => App);
  AppRegistry.runApplication('Sevabahi', {
    rootTag,
    initialProps: {services: createBrowserServices('/api')},
  });
}
