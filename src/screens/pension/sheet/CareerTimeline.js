import {countDays} from '@sevabahi/rules/dates.js';
import {Box, Icon, Row, Text} from '../../../components/basics';
import {useText} from '../../../translations/useText';

const BAR_HEIGHT = 14;
const PIN_SIZE = 20;
// A gap of one day must still show.
const LEAST_WIDTH = 3;
const ON_THE_SPOT = {marginLeft: -PIN_SIZE / 2};

// Later kinds are drawn over earlier ones.
const COLOURS = {
  onRecord: 'success',
  toServe: 'outline',
  notQualifying: 'amber',
  gap: 'error',
};

/** A career from joining to retirement as one bar, with a pin over each gap. */
export default function CareerTimeline({summary: {basis, gaps}}) {
  const {t, format} = useText();
  const {joiningDate, retirementDate, workedOn, nonQualifying} = basis;
  const periods = {
    onRecord: [{fromDate: joiningDate, toDate: retirementDate}],
    toServe:
      workedOn < retirementDate
        ? [{fromDate: workedOn, toDate: retirementDate}]
        : [],
    notQualifying: nonQualifying,
    gap: gaps,
  };
  const kinds = Object.keys(COLOURS).filter(kind => periods[kind].length > 0);
  const careerDays = countDays(joiningDate, retirementDate);
  const percentAt = date => (100 * countDays(joiningDate, date)) / careerDays;
  return (
    <Box gap="xs">
      <Box
        accessible
        role="img"
        aria-label={t('pension.timeline', {
          joiningDate,
          retirementDate,
          gaps: gaps.length,
        })}>
        <Box height={gaps.length > 0 ? PIN_SIZE : 0}>
          {gaps.map(({fromDate, toDate}) => (
            <Box
              key={fromDate}
              position="absolute"
              left={`${(percentAt(fromDate) + percentAt(toDate)) / 2}%`}
              style={ON_THE_SPOT}>
              <Icon name="map-marker-alert" size={PIN_SIZE} color="error" />
            </Box>
          ))}
        </Box>
        <Box height={BAR_HEIGHT} borderRadius="round" overflow="hidden">
          {kinds.flatMap(kind =>
            periods[kind].map(({fromDate, toDate}) => (
              <Box
                key={kind + fromDate}
                position="absolute"
                left={`${percentAt(fromDate)}%`}
                width={`${percentAt(toDate) - percentAt(fromDate)}%`}
                minWidth={LEAST_WIDTH}
                height={BAR_HEIGHT}
                bg={COLOURS[kind]}
              />
            )),
          )}
        </Box>
      </Box>
      <Row
        aria-hidden
        flexWrap="wrap"
        justifyContent="space-between"
        columnGap="m">
        <Text variant="caption">{format.month(joiningDate)}</Text>
        <Text variant="caption">{format.month(retirementDate)}</Text>
      </Row>
      <Row aria-hidden flexWrap="wrap" columnGap="m">
        {kinds.map(kind => (
          <Row key={kind} gap="xs">
            <Box
              width={10}
              height={10}
              borderRadius="round"
              bg={COLOURS[kind]}
            />
            <Text variant="caption">{t(`pensionTimeline.${kind}`)}</Text>
          </Row>
        ))}
      </Row>
    </Box>
  );
}
