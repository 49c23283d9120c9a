import {ThemeProvider as RestyleProvider} from '@shopify/restyle';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {buildTheme} from '../constants/theme';

export default function ThemeProvider({children}) {
  const phoneScheme = useColorScheme();
  const chosen = useSelector(state => state.settings.theme);
  const {language} = useTranslation().i18n;
  const dark = (chosen ?? phoneScheme) === 'dark';
  const theme = useMemo(() => buildTheme({dark, language}), [dark, language]);
  return (
    <RestyleProvider theme={theme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </RestyleProvider>
  );
}
