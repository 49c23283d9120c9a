import {hash} from 'node:crypto';
import {
  earlierOf,
  firstDayOf,
  laterOf,
  shiftMonth,
} from '@sevabahi/rules/dates.js';
import {valueOn} from '@sevabahi/rules/pay/history.js';
import {datesOf} from '@sevabahi/rules/pay/monthlyPay.js';
import {sql} from '../../db/sql.js';

// A run's slip keeps its workings:
//
//   drawn, corrected, contributes, officeOverrides   what `arrearsOf` reads
//   fromMonth, toMonth   the span of this employee's runs so far
//   offices              the offices that their terms name, with this slip's `officeId` last
//   basis                a digest of all that decided pay over that span
//   oldBasis             the same without its last six months
//
// While the registers still give the last slip's digests, nothing in their spans was
// back-dated, and the next run need not read or rework those months.

const RECENT_MONTHS = 6;
const BASIS_LENGTH = 22;

const oldMonths = {};
const lastOldMonth = ({toMonth}) =>
  (oldMonths[toMonth] ??= shiftMonth(toMonth, -RECENT_MONTHS));

function basisOf(record, rates, {fromMonth, offices}, toMonth) {
  if (toMonth < fromMonth) {
    return '';
  }
  const fromDate = firstDayOf(fromMonth);
  const toDate = datesOf(toMonth).at(-1);
  let facts = record.joiningDate + record.retirementDate;
  function add(history = []) {
    facts += `|${valueOn(history, fromDate)}`;
    for (const change of history) {
      if (fromDate < change.fromDate && change.fromDate <= toDate) {
        facts += ` ${change.fromDate} ${change.value}`;
      }
    }
  }
  add(record.basicPay);
  add(record.postings);
  add(rates.dearnessAllowance);
  add(rates.pensionContribution);
  offices.forEach(office => add(rates.houseRent[office]));
  record.postings.forEach(({value}) => add(rates.houseRent[value]));
  for (const leave of record.leave) {
    if (leave.fromDate <= toDate && fromDate <= leave.toDate) {
      facts += `|${leave.fromDate} ${leave.toDate} ${leave.payPercent}`;
    }
  }
  return hash('sha256', facts, 'base64').slice(0, BASIS_LENGTH);
}

/** The terms of a new slip. Days before a first posting were served in the office that it replaced. */
export const getPayTerms = (record, month) => ({
  month,
  officeId: record.officeBeforeOrders ?? record.officeId,
  officeOverrides: record.officeOverrides,
  contributes: record.pensionScheme !== 'ops',
});

export function workingsOf(record, rates, terms, drawn) {
  const {month, officeId, officeOverrides, contributes} = terms;
  const {
    fromMonth = month,
    toMonth = month,
    offices = [],
  } = record.lastRun ?? {};
  const otherOffices = new Set([
    ...offices,
    ...Object.values(officeOverrides ?? {}),
  ]);
  otherOffices.delete(officeId);
  const workings = {
    drawn,
    contributes,
    officeOverrides,
    fromMonth: earlierOf(fromMonth, month),
    toMonth: laterOf(toMonth, month),
    offices: [...otherOffices, officeId],
  };
  workings.basis = basisOf(record, rates, workings, workings.toMonth);
  workings.oldBasis = basisOf(record, rates, workings, lastOldMonth(workings));
  return workings;
}

/** Gives each record the `posted` slips that a back-dated change may have touched, past the month it is `settledTo`. */
export async function addPostedMonths({db}, records, rates) {
  const changed = [];
  for (const record of records) {
    const {lastRun} = record;
    record.posted = [];
    record.settledTo = '';
    if (
      lastRun &&
      lastRun.basis !== basisOf(record, rates, lastRun, lastRun.toMonth)
    ) {
      const oldMonth = lastOldMonth(lastRun);
      if (lastRun.oldBasis === basisOf(record, rates, lastRun, oldMonth)) {
        record.settledTo = oldMonth;
      }
      changed.push(record);
    }
  }
  if (changed.length === 0) {
    return;
  }
  // Whatever was drawn for a month is on its own slip or on one posted later.
  const found = await db.all(sql`
    select (
      select json_agg(json_build_array(month, workings -> 'offices' -> -1, workings -> 'contributes',
        workings -> 'drawn', workings -> 'corrected', workings -> 'officeOverrides'))
      from pay_slips where employee_id = wanted.id and source = 'run' and seq >= (
        select min(seq) filter (where source = 'run') from pay_slips
        where employee_id = wanted.id and month > settled_to)) as slips
    from unnest(${changed.map(({id}) => id)}::uuid[], ${changed.map(({settledTo}) => settledTo)}::text[])
      with ordinality wanted (id, settled_to, place)
    order by place`);
  changed.forEach((record, index) => {
    record.posted = found[index].slips.map(
      ([month, officeId, contributes, drawn, corrected, officeOverrides]) => ({
        month,
        officeId,
        contributes,
        drawn,
        corrected,
        officeOverrides,
      }),
    );
  });
}
