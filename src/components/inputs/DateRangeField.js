import {countDays} from '@sevabahi/rules/dates.js';
import {memo, useState} from 'react';
import isEqual from 'react-fast-compare';
import {MAX_PINNED_FONT_SCALE} from '../../constants/theme';
import {useText} from '../../translations/useText';
import {Box, Text} from '../basics';
import Sheet from '../bottomSheets/Sheet';
import Button from '../buttons/Button';
import Footer from '../layout/Footer';
import ScrollBody from '../layout/ScrollBody';
import MonthCalendar, {CALENDAR_HEIGHT} from './MonthCalendar';
import PickerField from './PickerField';

const FOOTER_HEIGHT = 104;

function rangeMarks(month, fromDate, toDate) {
  const dates = Array.from(
    {length: 31},
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
  return Object.fromEntries(
    dates
      .filter(date => fromDate <= date && date <= toDate)
      .map(date => [
        date,
        date === fromDate || date === toDate ? {chosen: true} : {between: true},
      ]),
  );
}

/** Two fields, `from` and `to`, filled from one calendar. One tap is a single day; a second ends the range. */
export default memo(function DateRangeField({from, to, today, onChange}) {
  const {t, format} = useText();
  const [picking, setPicking] = useState(null);
  const range = {fromDate: from.value, toDate: to.value};

  function pick(date) {
    const endsRange = picking === 'last' && date >= from.value;
    onChange({fromDate: endsRange ? from.value : date, toDate: date});
    setPicking(endsRange ? 'done' : 'last');
  }
  const box = (field, step) => (
    <Box flexGrow={1} minWidth="45%">
      <PickerField
        {...field}
        required
        icon="calendar-month-outline"
        text={field.value && format.date(field.value)}
        onPress={() => setPicking(step)}
      />
    </Box>
  );
  const days = from.value && format.days(countDays(from.value, to.value));
  const titles = {
    first: t('calendar.pickFirst'),
    last: t('calendar.pickLast'),
    done: days,
  };
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      {box(from, 'first')}
      {box(to, from.value ? 'last' : 'first')}
      <Sheet
        open={picking !== null}
        onClose={() => setPicking(null)}
        title={titles[picking]}
        contentHeight={CALENDAR_HEIGHT + FOOTER_HEIGHT}>
        <ScrollBody px="m" py="s">
          <MonthCalendar
            startAt={(picking === 'last' ? to.value : from.value) || today}
            today={today}
            marksOf={month => rangeMarks(month, from.value, to.value)}
            onPick={pick}
          />
        </ScrollBody>
        <Footer>
          {days ? (
            <Text
              variant="label"
              textAlign="center"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {format.span(range)}
            </Text>
          ) : null}
          <Button
            label={t('common.done')}
            disabled={!days}
            onPress={() => setPicking(null)}
          />
        </Footer>
      </Sheet>
    </Box>
  );
}, isEqual);
