// The leave rules counted as a clerk would, one day at a time, knowing only which
// days were finally taken. It shares no code with the product, so that each checks the other.

const DAY_MS = 86_400_000;

export const dayAfter = (date, days = 1) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export function* daysFrom(first, last) {
  for (let day = first; day <= last; day = dayAfter(day)) {
    yield day;
  }
}

function fullMonths(first, last) {
  let months = 0;
  let servedTheFirst = false;
  for (const day of daysFrom(first, last)) {
    servedTheFirst ||= day.endsWith('-01');
    if (servedTheFirst && dayAfter(day).endsWith('-01')) {
      months++;
    }
  }
  return months;
}

/** `taken` maps a date to its leave code. Gives the balances at the end of each month of service. */
export function countLeave(joined, retired, taken) {
  const monthEnds = {};
  const held = {EL: 0, HPL: 0, CL: 0};
  let unpaid = 0;
  for (const day of daysFrom(joined, retired)) {
    const [year, dayOfYear] = [day.slice(0, 4), day.slice(5)];
    const halfYearEnd = `${year}-${dayOfYear < '07' ? '06-30' : '12-31'}`;
    if (day === joined || dayOfYear === '01-01' || dayOfYear === '07-01') {
      const months = fullMonths(day, [halfYearEnd, retired].sort()[0]);
      held.EL += Math.max(0, Math.floor((25 * months - unpaid + 5) / 10));
      held.HPL += Math.round((5 * months) / 3);
      unpaid = 0;
    }
    if (day === joined || dayOfYear === '01-01') {
      held.CL += Math.round((8 * fullMonths(day, `${year}-12-31`)) / 12);
    }

    const code = taken.get(day);
    if (code === 'EOL') {
      unpaid++;
    } else if (code === 'COM') {
      held.HPL -= 2;
    } else if (code in held) {
      held[code]--;
    }

    if (day === halfYearEnd) {
      held.EL = Math.min(held.EL, 300);
    }
    if (dayOfYear === '12-31') {
      held.CL = 0;
    }
    if (dayAfter(day).endsWith('-01')) {
      monthEnds[day] = {...held};
    }
  }
  return monthEnds;
}
