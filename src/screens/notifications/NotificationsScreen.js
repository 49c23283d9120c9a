import LinkButton from '../../components/buttons/LinkButton';
import {FailureNote} from '../../components/cards/Note';
import PagedList from '../../components/lists/PagedList';
import {useAction} from '../../hooks/useAction';
import {useHome} from '../../hooks/useMe';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import NotificationCard from './NotificationCard';
import {useOpenNotification} from './useOpenNotification';

export default function NotificationsScreen() {
  const {t} = useText();
  const list = useList('/notifications', {keep: true});
  const {unreadNotifications} = useHome().data;
  const open = useOpenNotification();
  const markAll = useAction();
  return (
    <Screen title={t('notifications.title')} asOf={list.asOf}>
      <PagedList
        list={list}
        header={
          list.data &&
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
