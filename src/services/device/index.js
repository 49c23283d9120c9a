import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getLocales} from 'react-native-localize';
import {createConnectivity} from './connectivity';
import {files} from './files';

export const createDeviceServices = serverUrl => ({
  serverUrl,
  storage: createAsyncStorage('sevabahi'),
  files,
  connectivity: createConnectivity(serverUrl),
  locale: {languages: () => getLocales().map(locale => locale.languageCode)},
});
