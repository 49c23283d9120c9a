import Card from '../../components/cards/Card';
import SelectField from '../../components/inputs/SelectField';
import ScrollBody from '../../components/layout/ScrollBody';
import MenuGroup from '../../components/lists/MenuGroup';
import {LANGUAGE_OPTIONS} from '../../translations/languages';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import {useSetting} from './useSetting';

export default function SettingsScreen({navigation}) {
  const {t} = useText();
  const asPhone = {value: null, label: t('settings.asPhone')};
  const themes = ['light', 'dark'].map(value => ({
    value,
    label: t(`settings.themes.${value}`),
  }));
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <Card gap="l">
          <SelectField
            {...useSetting('language')}
            label={t('settings.language')}
            options={[asPhone, ...LANGUAGE_OPTIONS]}
          />
          <SelectField
            {...useSetting('theme')}
            label={t('settings.theme')}
            options={[asPhone, ...themes]}
          />
        </Card>
        <MenuGroup
          rows={[
            {
              icon: 'lock-outline',
              label: t('settings.changePassword'),
              onPress: () => navigation.navigate('ChangePassword'),
            },
          ]}
        />
      </ScrollBody>
    </Screen>
  );
}
