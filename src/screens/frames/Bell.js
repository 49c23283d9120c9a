import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import IconButton from '../../components/buttons/IconButton';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';

export default memo(function Bell() {
  const navigation = useNavigation();
  const {t} = useText();
  const unread = useMe().unreadNotifications;
  return (
    <IconButton
      icon="bell-outline"
      badge={unread}
      label={
        unread
          ? t('notifications.withUnread', {unread})
          : t('notifications.title')
      }
      onPress={() => navigation.navigate('Notifications')}
    />
  );
});
