import {useTheme} from '@shopify/restyle';
import {ActivityIndicator} from 'react-native';
import {useText} from '../../translations/useText';

export default function Spinner({color = 'link', size}) {
  const {t} = useText();
  return (
    <ActivityIndicator
      accessible
      // ActivityIndicator does not translate aria props for the native view.
      accessibilityLabel={t('common.loading')}
      size={size}
      color={useTheme().colors[color]}
    />
  );
}
