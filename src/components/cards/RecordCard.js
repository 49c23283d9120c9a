import {Box, Icon, Row, Text} from '../basics';
import {useIsTextLarge} from '../basics/useIsTextLarge';
import Card from './Card';
import FactList from './FactList';
import IconDisc from './IconDisc';
import StatusChip from './StatusChip';

const Chevron = () => (
  <Box
    bg="linkTint"
    borderRadius="s"
    width={24}
    height={24}
    alignItems="center"
    justifyContent="center">
    <Icon name="chevron-right" size={18} color="link" />
  </Box>
);

/** The card of every list. `facts` are {icon, label?, value}; empty ones are skipped. */
export default function RecordCard({
  icon,
  title,
  subtitle,
  state,
  stateLabel,
  facts = [],
  onPress,
}) {
  const isTextLarge = useIsTextLarge();
  const lineCount = isTextLarge ? 4 : 2;
  const shown = facts.filter(Boolean);
  return (
    <Card borderRadius="l" onPress={onPress}>
      <Row gap="m">
        {!isTextLarge && <IconDisc icon={icon} />}
        <Box flex={1}>
          <Row flexWrap="wrap" justifyContent="space-between" columnGap="s">
            <Text variant="cardTitle" numberOfLines={lineCount} flexShrink={1}>
              {title}
            </Text>
            {state && <StatusChip state={state} label={stateLabel} />}
          </Row>
          {subtitle ? (
            <Text variant="subtitle" numberOfLines={lineCount}>
              {subtitle}
            </Text>
          ) : null}
        </Box>
        {onPress && shown.length === 0 && <Chevron />}
      </Row>
      {shown.length > 0 && (
        <FactList facts={shown}>{onPress && <Chevron />}</FactList>
      )}
    </Card>
  );
}
