import {shiftMonth} from '@sevabahi/rules/dates.js';
import {monthsOfFinancialYear} from '@sevabahi/rules/pay/slips.js';
import {useTheme} from '@shopify/restyle';
import Svg, {Line, Rect} from 'react-native-svg';
import {Box, Row, Text} from '../../components/basics';
import {useText} from '../../translations/useText';

const MONTHS = 12;
const HEIGHT = 96;
const STUB = 3;
const across = columns => `${(columns * 100) / MONTHS}%`;

/** Net pay for each month of a financial year, on a scale that starts at zero. */
export default function NetPayChart({year, slips}) {
  const {t} = useText();
  const {colors} = useTheme();
  const names = t('calendar.monthsShort', {returnObjects: true});
  const {fromMonth} = monthsOfFinancialYear(year);
  const months = Array.from({length: MONTHS}, (_, index) =>
    shiftMonth(fromMonth, index),
  );
  const nets = slips.map(({net}) => net);
  const [lowest, highest] = [Math.min(...nets), Math.max(...nets)];
  return (
    <Box
      accessible
      role="img"
      aria-label={t('salary.chart', {lowest, highest})}
      gap="xs">
      <Text variant="caption" textAlign="right">
        {t('salary.highest', {highest})}
      </Text>
      <Svg width="100%" height={HEIGHT}>
        <Line
          x1="0"
          x2="100%"
          y1={0.5}
          y2={0.5}
          stroke={colors.outline}
          strokeDasharray="3 4"
        />
        {months.map((month, index) => {
          const slip = slips.find(paid => paid.month === month);
          const height = Math.max(
            slip?.net ? (slip.net / highest) * HEIGHT : 0,
            STUB,
          );
          return (
            <Rect
              key={month}
              x={across(index + 0.2)}
              width={across(0.6)}
              y={HEIGHT - height}
              height={height}
              rx={STUB}
              fill={slip ? colors.link : colors.hairline}
            />
          );
        })}
      </Svg>
      {/* Each quarter's first month is named: twelve names would not fit a small phone. */}
      <Row>
        {months
          .filter((_, index) => index % 3 === 0)
          .map(month => (
            <Text
              key={month}
              variant="caption"
              flex={1}
              maxFontSizeMultiplier={1.3}>
              {names[month.slice(5) - 1]}
            </Text>
          ))}
      </Row>
    </Box>
  );
}
