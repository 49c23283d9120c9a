import {NavigationContainer} from '@react-navigation/native';
import {ThemeProvider} from '@shopify/restyle';
import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {buildTheme} from '../../../src/constants/theme';
import ScreenStack from '../../../src/navigations/ScreenStack';
import {createTranslator} from '../../../src/translations/createTranslator';

export const WINDOW = {x: 0, y: 0, width: 360, height: 740};
export const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

/** Renders each of `elements` as a screen of one stack, inside the app's theme and language. The last has the focus. */
export function renderComponent(...elements) {
  const screens = Object.fromEntries(
    elements.map((element, index) => [`Screen${index}`, () => element]),
  );
  const routes = Object.keys(screens).map(name => ({name}));
  return render(
    <SafeAreaProvider initialMetrics={{frame: WINDOW, insets: INSETS}}>
      <I18nextProvider i18n={createTranslator('en')}>
        <ThemeProvider theme={buildTheme({dark: false, language: 'en'})}>
          <NavigationContainer initialState={{routes}}>
            <ScreenStack screens={screens} />
          </NavigationContainer>
        </ThemeProvider>
      </I18nextProvider>
    </SafeAreaProvider>,
  );
}
