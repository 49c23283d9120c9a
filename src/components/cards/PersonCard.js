import {Box, Icon, Text} from '../basics';
import {useIsTextLarge} from '../basics/useIsTextLarge';
import Avatar from './Avatar';
import Card from './Card';
import StatusChip from './StatusChip';

export default function PersonCard({
  person: {fullName, designation, employeeCode, officeName, status},
  onPress,
}) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card flexDirection="row" alignItems="center" onPress={onPress}>
      {!isTextLarge && <Avatar name={fullName} size={56} />}
      <Box flex={1} alignItems="flex-start">
        <Text variant="heading">{fullName}</Text>
        <Text variant="subtitle">
          {designation} · {employeeCode}
        </Text>
        <Text variant="subtitle">{officeName}</Text>
        {status !== 'active' && <StatusChip state={status} />}
      </Box>
      {onPress && <Icon name="chevron-right" color="link" />}
    </Card>
  );
}
