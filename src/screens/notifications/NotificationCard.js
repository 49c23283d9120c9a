import {Box, Text} from '../../components/basics';
import {useIsTextLarge} from '../../components/basics/useIsTextLarge';
import Card from '../../components/cards/Card';
import IconDisc from '../../components/cards/IconDisc';
import {SUBJECTS} from '../../constants/subjects';
import {describeNotification} from '../../translations/describeNotification';
import {useText} from '../../translations/useText';
import {TARGETS} from '../links';

// An application's `textKey` starts with its kind, and every kind but 'loan' concerns leave.
function getDiscStyle({targetType, textKey}) {
  if (targetType === 'application') {
    return textKey.startsWith('loan_') ? SUBJECTS.loans : SUBJECTS.leave;
  }
  return TARGETS[targetType] ?? {icon: 'bell-outline'};
}

export default function NotificationCard({notification, ...card}) {
  const {t, format} = useText();
  const isTextLarge = useIsTextLarge();
  const {read, createdAt} = notification;
  const {icon, fill} = getDiscStyle(notification);
  return (
    <Card
      flexDirection="row"
      alignItems="center"
      borderRadius="l"
      bg={read ? 'card' : 'successTint'}
      {...card}>
      {!isTextLarge && <IconDisc icon={icon} fill={fill} size={44} />}
      <Box flex={1} gap="xs">
        <Text variant={read ? undefined : 'strong'}>
          {describeNotification(t, notification)}
        </Text>
        <Text variant="caption">
          {read ? '' : `${t('notifications.unread')} · `}
          {format.time(createdAt)}
        </Text>
      </Box>
    </Card>
  );
}
