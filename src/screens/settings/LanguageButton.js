import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import OptionsSheet from '../../components/bottomSheets/OptionsSheet';
import SmallButton from '../../components/buttons/SmallButton';
import {LANGUAGE_OPTIONS} from '../../translations/languages';
import {useSetting} from './useSetting';

export default function LanguageButton() {
  const {t, i18n} = useTranslation();
  const {onChange} = useSetting('language');
  const [open, setOpen] = useState(false);
  const current = LANGUAGE_OPTIONS.find(({value}) => value === i18n.language);
  const title = t('settings.language');
  return (
    <>
      <SmallButton
        icon="translate"
        label={current.label}
        aria-label={t('common.labelled', {label: title, value: current.label})}
        onPress={() => setOpen(true)}
      />
      <OptionsSheet
        open={open}
        onClose={() => setOpen(false)}
        title={title}
        options={LANGUAGE_OPTIONS}
        chosen={current}
        onChoose={onChange}
      />
    </>
  );
}
