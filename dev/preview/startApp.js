import {AppRegistry} from 'react-native';
import App from '../../App';
import {createBrowserServices} from './browserServices.js';
import {setFontScale} from './fontScale.js';
import {setLanguage} from './language.js';
import {getRouteNames} from './routeNames.js';

export function startApp(rootTag) {
  // The acceptance tests call these.
  window.preview = {setFontScale, setLanguage, getRouteNames};
  AppRegistry.registerComponent('Sevabahi', () => App);
  AppRegistry.runApplication('Sevabahi', {
    rootTag,
    initialProps: {services: createBrowserServices('/api')},
  });
}
