import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useSelector} from 'react-redux';
import {createTranslator} from '../translations/createTranslator';
import {pickLanguage} from '../translations/languages';
import {useServices} from './services';

export default function LanguageProvider({children}) {
  const {locale} = useServices();
  const chosen = useSelector(state => state.settings.language);
  const language = chosen ?? pickLanguage(locale.languages());
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
