import {Box, Icon, Row, Text} from '../basics';
import {useIsTextLarge} from '../basics/useIsTextLarge';
import Avatar from './Avatar';
import Card from './Card';
import StatusChip from './StatusChip';

/** `compact` is the size for a list. `children` go below the person. */
export default function PersonCard({
  person: {fullName, designation, employeeCode, officeName, status = 'active'},
  compact = false,
  onPress,
  children,
}) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card borderRadius={compact ? 'l' : 'm'} onPress={onPress}>
      <Row gap="m">
        {!isTextLarge && <Avatar name={fullName} size={compact ? 40 : 56} />}
        <Box flex={1} alignItems="flex-start">
          <Text variant={compact ? 'cardTitle' : 'heading'}>{fullName}</Text>
          <Text variant="subtitle">
            {designation} · {employeeCode}
          </Text>
          {officeName && <Text variant="subtitle">{officeName}</Text>}
          {status !== 'active' && <StatusChip state={status} />}
        </Box>
        {onPress && <Icon name="chevron-right" color="link" />}
      </Row>
      {children}
    </Card>
  );
}
