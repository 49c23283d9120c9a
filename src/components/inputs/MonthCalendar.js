import {addMonths, firstDayOf, monthOf} from '@sevabahi/rules/dates.js';
import {useState} from 'react';
import {Calendar} from 'react-native-calendars';
import {MAX_PINNED_FONT_SCALE} from '../../constants/theme';
import {useText} from '../../translations/useText';
import {Box, Row, Tappable, Text} from '../basics';
import {announceMessage} from '../basics/useAnnouncement';
import IconButton from '../buttons/IconButton';

export const CALENDAR_HEIGHT = 384;

// The library lays out the weeks. We draw the heading and the days, in our theme and language.
const BARE = {calendarBackground: 'transparent', weekVerticalMargin: 0};
const FLUSH = {paddingLeft: 0, paddingRight: 0};
const NoHeader = () => null;

function Day({
  date: {dateString, day},
  marking: {chosen, between, today, count, note} = {},
  onPress,
  date,
}) {
  const {format} = useText();
  const fill =
    (chosen && 'primary') ||
    ((between || count > 0) && 'linkTint') ||
    'transparent';
  return (
    <Tappable
      role="checkbox"
      aria-checked={Boolean(chosen || between)}
      aria-label={[format.date(dateString), note].filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      alignSelf="stretch"
      minWidth={0}
      alignItems="center"
      justifyContent="center"
      borderRadius={between ? undefined : 'm'}
      borderWidth={1}
      borderColor={today ? 'link' : 'transparent'}
      bg={fill}>
      <Text
        variant="label"
        color={chosen ? 'white' : 'text'}
        maxFontSizeMultiplier={1.6}>
        {day}
      </Text>
      {count !== undefined && (
        <Text
          variant="activeTab"
          color={chosen ? 'white' : 'link'}
          maxFontSizeMultiplier={1.3}>
          {count || ' '}
        </Text>
      )}
    </Tappable>
  );
}

/** `marksOf(month)` gives date → {chosen, between, count, note} for the month, YYYY-MM, that is shown. */
export default function MonthCalendar({
  startAt,
  today,
  marksOf,
  onPick,
  onTurn,
}) {
  const {t} = useText();
  const [first, setFirst] = useState(firstDayOf(monthOf(startAt)));
  const monthNames = t('calendar.months', {returnObjects: true});
  const formatHeading = date =>
    `${monthNames[date.slice(5, 7) - 1]} ${date.slice(0, 4)}`;
  function turn(months) {
    const next = addMonths(first, months);
    setFirst(next);
    announceMessage(formatHeading(next));
    onTurn?.(monthOf(next));
  }
  const marks = marksOf(monthOf(first));
  return (
    <Box>
      <Row>
        <IconButton
          icon="chevron-left"
          color="link"
          label={t('calendar.previous')}
          onPress={() => turn(-1)}
        />
        <Text
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          variant="cardTitle"
          textAlign="center"
          flex={1}>
          {formatHeading(first)}
        </Text>
        <IconButton
          icon="chevron-right"
          color="link"
          label={t('calendar.next')}
          onPress={() => turn(1)}
        />
      </Row>
      <Row aria-hidden pb="xs">
        {t('calendar.weekdaysShort', {returnObjects: true}).map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            textAlign="center"
            flex={1}
            maxFontSizeMultiplier={1.3}>
            {weekday}
          </Text>
        ))}
      </Row>
      <Calendar
        key={first}
        // With `initialDate`, the library announces the month itself, always in English.
        current={first}
        hideExtraDays
        theme={BARE}
        style={FLUSH}
        customHeader={NoHeader}
        dayComponent={Day}
        markedDates={{...marks, [today]: {...marks[today], today: true}}}
        onDayPress={({dateString}) => onPick(dateString)}
      />
    </Box>
  );
}
