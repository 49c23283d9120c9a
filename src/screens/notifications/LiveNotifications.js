import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Row} from '../../components/basics';
import {useAnnouncement} from '../../components/basics/useAnnouncement';
import IconButton from '../../components/buttons/IconButton';
import {useMe} from '../../hooks/useMe';
import {useNotifier} from '../../hooks/useNotifier';
import {describeNotification} from '../../translations/describeNotification';
import {useText} from '../../translations/useText';
import NotificationCard from './NotificationCard';
import {useOpenNotification} from './useOpenNotification';

const SHOWN_MS = 8000;
const UNDER_HEADER = 64;
const FLOATING = {boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)'};

function Banner({notification, onOpen, onDismiss}) {
  const {t} = useText();
  const {top} = useSafeAreaInsets();
  useAnnouncement(describeNotification(t, notification));
  return (
    <Row
      role="status"
      position="absolute"
      top={top + UNDER_HEADER}
      left={12}
      right={12}
      borderRadius="l"
      borderWidth={1}
      borderColor="link"
      bg="card"
      style={FLOATING}>
      <NotificationCard
        notification={notification}
        onPress={onOpen}
        flex={1}
        pr="none"
        bg="card"
        borderWidth={0}
      />
      <IconButton
        icon="close"
        label={t('notifications.dismiss')}
        onPress={onDismiss}
      />
    </Row>
  );
}

/** Opens a notification tapped in the phone's tray, and shows over any screen one that the phone did not show. */
export default function LiveNotifications() {
  const navigation = useNavigation();
  const open = useOpenNotification();
  const ready = Boolean(useMe());
  const [arrived, setArrived] = useState(null);
  const [chosen, setChosen] = useState(null);

  useNotifier(({notification, shown, tapped}) => {
    const {name, params} = navigation.getCurrentRoute() ?? {};
    const inView =
      name === 'Notifications' || params?.id === notification.targetId;
    if (tapped) {
      setChosen(notification);
    } else if (!shown && !inView) {
      setArrived(notification);
    }
  });

  // A tap may have launched the app, and no screen can be drawn before Home has loaded.
  const openChosen = useEffectEvent(() => {
    setArrived(null);
    setChosen(null);
    open(chosen);
  });
  useEffect(() => {
    if (ready && chosen) {
      openChosen();
    }
  }, [ready, chosen]);

  useEffect(() => {
    const timer = arrived && setTimeout(() => setArrived(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [arrived]);

  return (
    arrived && (
      <Banner
        notification={arrived}
        onOpen={() => setChosen(arrived)}
        onDismiss={() => setArrived(null)}
      />
    )
  );
}
