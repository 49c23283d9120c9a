import {useState} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import RootNavigator from './src/navigations/RootNavigator';
import LanguageProvider from './src/providers/LanguageProvider';
import {ServicesContext} from './src/providers/services';
import ThemeProvider from './src/providers/ThemeProvider';
import ToastProvider from './src/providers/ToastProvider';
import {createStore} from './src/redux/store/createStore';

/** `services` is everything outside the app's own code: see docs/architecture.md. */
export default function App({services}) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider>
          <LanguageProvider>
            <ThemeProvider>
              <ToastProvider>
                <RootNavigator />
              </ToastProvider>
            </ThemeProvider>
          </LanguageProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
