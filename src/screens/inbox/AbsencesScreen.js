import {
  addDays,
  daysInMonth,
  firstDayOf,
  monthOf,
} from '@sevabahi/rules/dates.js';
import {useState} from 'react';
import {Text} from '../../components/basics';
import Card from '../../components/cards/Card';
import {FailureNote} from '../../components/cards/Note';
import SectionHeading from '../../components/headers/SectionHeading';
import MonthCalendar from '../../components/inputs/MonthCalendar';
import PagedList from '../../components/lists/PagedList';
import {useToday} from '../../hooks/useMe';
import {useList, useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import AbsenceCard from './AbsenceCard';
import {useDesk} from './desks';
import DeskSwitch from './DeskSwitch';

/** A month of an office's absences, over the people away on the chosen day. Takes {officeId?, date?}. */
export default function AbsencesScreen({navigation, route}) {
  const {t} = useText();
  const today = useToday();
  const desk = useDesk(route.params?.officeId);
  const officeId = desk?.officeId;
  const [date, setDate] = useState(route.params?.date ?? today);
  const calendar = useRecord('/absences/calendar', {
    params: {officeId, month: monthOf(date)},
  });
  const list = useList('/absences', {params: {officeId, date}});

  const marksOf = month =>
    Object.fromEntries(
      Array.from({length: daysInMonth(month)}, (_, index) => {
        const day = addDays(firstDayOf(month), index);
        const count = calendar.data?.days[day] ?? 0;
        const note = count > 0 && t('absences.away', {total: count});
        return [day, {count, note, chosen: day === date}];
      }),
    );
  return (
    <Screen
      title={t('absences.title')}
      asOf={list.asOf}
      top={
        <DeskSwitch
          desk={desk}
          onChange={id => navigation.setParams({officeId: id})}
        />
      }>
      <PagedList
        list={{
          ...list,
          refresh: () => Promise.all([list.refresh(), calendar.refresh()]),
        }}
        header={
          <>
            {/* Full width, so that seven 48 dp days fit. */}
            <Card mx="bleed" p="xs" gap="none">
              <MonthCalendar
                startAt={date}
                today={today}
                marksOf={marksOf}
                onPick={setDate}
                onTurn={month =>
                  setDate(month === monthOf(today) ? today : firstDayOf(month))
                }
              />
              <Text variant="caption" textAlign="center" p="s">
                {t('absences.key')}
              </Text>
            </Card>
            {!list.failure && <FailureNote failure={calendar.failure} />}
            <SectionHeading title={t('absences.awayOn', {date})} />
            {list.data?.length === 0 && (
              <Text variant="subtitle">{t('absences.nobody')}</Text>
            )}
          </>
        }
        renderItem={absence => <AbsenceCard absence={absence} />}
      />
    </Screen>
  );
}
