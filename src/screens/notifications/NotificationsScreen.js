import {Box, Text} from '../../components/basics';
import LinkButton from '../../components/buttons/LinkButton';
import Card from '../../components/cards/Card';
import IconDisc from '../../components/cards/IconDisc';
import {FailureNote} from '../../components/cards/Note';
import PagedList from '../../components/lists/PagedList';
import {useAction} from '../../hooks/useAction';
import {useHome} from '../../hooks/useMe';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import {TARGETS} from '../links';

function NotificationCard({
  notification: {textKey, textValues, title, targetType, read, createdAt},
  onPress,
}) {
  const {t, format} = useText();
  const {icon = 'bell-outline', fill} = TARGETS[targetType] ?? {};
  return (
    <Card
      flexDirection="row"
      alignItems="center"
      borderRadius="l"
      bg={read ? 'card' : 'successTint'}
      onPress={onPress}>
      <IconDisc icon={icon} fill={fill} size={44} />
      <Box flex={1} gap="xs">
        <Text variant={read ? undefined : 'strong'}>
          {t(`notice.${textKey}`, {replace: textValues, defaultValue: title})}
        </Text>
        <Text variant="caption">
          {read ? '' : `${t('notifications.unread')} · `}
          {format.time(createdAt)}
        </Text>
      </Box>
    </Card>
  );
}

export default function NotificationsScreen({navigation}) {
  const {t} = useText();
  const list = useList('/notifications', {keep: true});
  const {unreadNotifications} = useHome().data;
  const markOne = useAction();
  const markAll = useAction();

  function open({id, read, targetType, targetId}) {
    if (!read) {
      markOne.run(`/notifications/${id}/read`);
    }
    if (TARGETS[targetType]) {
      navigation.navigate(TARGETS[targetType].screen, {id: targetId});
    }
  }
  return (
    <Screen title={t('notifications.title')} asOf={list.asOf}>
      <PagedList
        list={list}
        header={
          unreadNotifications > 0 && (
            <>
              <LinkButton
                alignSelf="flex-end"
                label={t('notifications.markAll')}
                disabled={markAll.busy}
                onPress={() => markAll.run('/notifications/read')}
              />
              <FailureNote failure={markAll.failure} />
            </>
          )
        }
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onPress={() => open(notification)}
          />
        )}
        empty={{text: t('notifications.empty')}}
      />
    </Screen>
  );
}
