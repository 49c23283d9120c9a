import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getLocales} from 'react-native-localize';
import {createConnectivity} from './connectivity';
import {files} from './files';
import {createDeviceNotifier} from './notifier';

export function createDeviceServices(serverUrl) {
  const connectivity = createConnectivity(serverUrl);
  return {
    serverUrl,
    storage: createAsyncStorage('sevabahi'),
    files,
    connectivity,
    notifier: createDeviceNotifier(connectivity),
    locale: {languages: () => getLocales().map(locale => locale.languageCode)},
  };
}
