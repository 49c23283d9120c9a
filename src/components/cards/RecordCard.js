import {useWindowDimensions} from 'react-native';
import {Box, Icon, Row, Text} from '../basics';
import {useIsTextLarge} from '../basics/useIsTextLarge';
import Card from './Card';
import FactList from './FactList';
import IconDisc from './IconDisc';
import StatusChip from './StatusChip';

// On a narrower screen a long title takes the full width, and the chip wraps below it.
const MIN_WIDTH_FOR_CHIP = 360;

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
  const {width, fontScale} = useWindowDimensions();
  const isChipBesideTitle = width / fontScale >= MIN_WIDTH_FOR_CHIP;
  const lineCount = isTextLarge ? 4 : 2;
  const shown = facts.filter(Boolean);
  return (
    <Card borderRadius="l" onPress={onPress}>
      <Row gap="m">
        {!isTextLarge && <IconDisc icon={icon} />}
        <Box flex={1}>
          <Row
            flexWrap={isChipBesideTitle ? 'nowrap' : 'wrap'}
            alignItems="flex-start"
            justifyContent="space-between"
            columnGap="s">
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
