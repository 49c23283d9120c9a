import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getLocales} from 'react-native-localize';
import {createConnectivity} from './connectivity';

export const createDeviceServices = serverUrl => ({
  serverUrl,
  storage: createAsyncStorage('sevabahi'),
  connectivity: createConnectivity(serverUrl),
  locale: {languages: () => getLocales().map(locale => locale.languageCode)},
});
