import {isDate, readTypedDate, toTypedDate} from '@sevabahi/rules/dates.js';
import {toLatinDigits} from '@sevabahi/rules/forms/fields.js';
import {useState} from 'react';
import {useText} from '../../translations/useText';
import Sheet from '../bottomSheets/Sheet';
import IconButton from '../buttons/IconButton';
import ScrollBody from '../layout/ScrollBody';
import MonthCalendar, {CALENDAR_HEIGHT} from './MonthCalendar';
import TextField from './TextField';

// The number pad has no slash, so one is put in as the next digit arrives.
const withSlashes = typed =>
  typed
    .replace(/^(\d\d)(\d+)$/, '$1/$2')
    .replace(/^(\d\d?\/\d\d)(\d+)$/, '$1/$2');

// Half a date is passed on as typed, for the form to refuse.
const valueOf = typed => readTypedDate(typed) ?? typed;

/** A date typed day first. Given `today`, for a date that is near, it also offers a calendar, which opens at `startAt`. */
export default function DateField({
  value,
  onChange,
  today,
  startAt = today,
  hint,
  ...field
}) {
  const {t, format} = useText();
  const [typed, setTyped] = useState('');
  const [open, setOpen] = useState(false);
  const known = isDate(value);

  function type(text) {
    const tidied = withSlashes(toLatinDigits(text));
    setTyped(tidied);
    onChange(valueOf(tidied));
  }
  function pick(date) {
    setOpen(false);
    onChange(date);
  }
  return (
    <>
      <TextField
        {...field}
        value={
          valueOf(typed) === value ? typed : known ? toTypedDate(value) : value
        }
        onChange={type}
        hint={known ? format.date(value) : hint}
        placeholder={t('calendar.typedHint')}
        inputMode="numeric"
        maxLength={10}
        after={
          today && (
            <IconButton
              icon="calendar-month-outline"
              color="muted"
              label={t('calendar.open', {label: field.label})}
              onPress={() => setOpen(true)}
            />
          )
        }
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        contentHeight={CALENDAR_HEIGHT}>
        <ScrollBody px="m" py="s">
          <MonthCalendar
            startAt={known ? value : startAt}
            today={today}
            marksOf={() => (known ? {[value]: {chosen: true}} : {})}
            onPick={pick}
          />
        </ScrollBody>
      </Sheet>
    </>
  );
}
