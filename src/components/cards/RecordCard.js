import {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import {Box, Icon, Row, Text} from '../basics';
import {useIsTextLarge} from '../basics/useIsTextLarge';
import Card from './Card';
import FactList from './FactList';
import IconDisc from './IconDisc';
import StatusChip from './StatusChip';

// On a narrower screen a long title takes the full width, and the chip wraps below it.
const MIN_WIDTH_FOR_CHIP = 360;

const Chevron = memo(function Chevron() {
  return (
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
});

// The parts are memoized, since a recycled card has most of them in common with its last record.
const Summary = memo(function Summary({
  icon,
  title,
  subtitle,
  state,
  stateLabel,
  hasChevron,
}) {
  const isTextLarge = useIsTextLarge();
  const {width, fontScale} = useWindowDimensions();
  const isChipBesideTitle = width / fontScale >= MIN_WIDTH_FOR_CHIP;
  const lineCount = isTextLarge ? 4 : 2;
  return (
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
      {hasChevron && <Chevron />}
    </Row>
  );
});

/** The card of every list. `facts` are {icon, label?, value}; empty ones are skipped. Other props go to Summary. */
export default function RecordCard({facts = [], onPress, ...summary}) {
  const shown = facts.filter(Boolean);
  return (
    <Card borderRadius="l" onPress={onPress}>
      <Summary
        {...summary}
        hasChevron={Boolean(onPress) && shown.length === 0}
      />
      {shown.length > 0 && (
        <FactList facts={shown}>{onPress && <Chevron />}</FactList>
      )}
    </Card>
  );
}
