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

/**
 * `taken` maps a date to its leave code. Gives, for each half-year of service, its
 * dates and each account's days `credited`, days `lapsed` and closing `balance`.
 */
export function countLeave(joined, retired, taken) {
  const halfYears = [];
  const balance = {EL: 0, HPL: 0, CL: 0};
  let unpaid = 0;
  for (
    let first = joined;
    first <= retired;
    first = dayAfter(halfYears.at(-1).last)
  ) {
    const yearEnd = `${first.slice(0, 4)}-12-31`;
    const end =
      first.slice(5) < '07' ? yearEnd.replace('12-31', '06-30') : yearEnd;
    const last = [end, retired].sort()[0];

    const months = fullMonths(first, last);
    const startsYear = first === joined || first.endsWith('01-01');
    const credited = {
      EL: Math.max(0, Math.floor((25 * months - unpaid + 5) / 10)),
      HPL: Math.round((5 * months) / 3),
      CL: startsYear ? Math.round((8 * fullMonths(first, yearEnd)) / 12) : 0,
    };
    Object.keys(balance).forEach(code => (balance[code] += credited[code]));

    unpaid = 0;
    for (const day of daysFrom(first, last)) {
      const code = taken.get(day);
      if (code === 'EOL') {
        unpaid++;
      } else if (code === 'COM') {
        balance.HPL -= 2;
      } else if (code in balance) {
        balance[code]--;
      }
    }

    const lapsed = {
      EL: last === end ? Math.max(balance.EL - 300, 0) : 0,
      HPL: 0,
      CL: last === yearEnd ? balance.CL : 0,
    };
    Object.keys(balance).forEach(code => (balance[code] -= lapsed[code]));
    halfYears.push({first, last, credited, lapsed, balance: {...balance}});
  }
  return halfYears;
}
