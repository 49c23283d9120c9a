import {hash} from 'node:crypto';
import {earlierOf, firstDayOf, laterOf} from '@sevabahi/rules/dates.js';
import {valueOn} from '@sevabahi/rules/pay/history.js';
import {datesOf} from '@sevabahi/rules/pay/monthlyPay.js';
import {sql} from '../../db/sql.js';
import {byEmployee} from './records.js';

// A run's slip keeps its workings:
//
//   drawn, corrected, contributes   what `arrearsOf` reads
//   fromMonth, toMonth   the span of this employee's runs so far
//   offices              the offices that those ran under, this slip's last
//   basis                a digest of all that decided pay over that span
//
// While the registers still give the last slip's basis, nothing was back-dated, and
// the next run need not read or rework the years before it.

const BASIS_LENGTH = 22;

function basisOf(record, rates, {fromMonth, toMonth, offices}) {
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

/** The terms of a new slip. Days before a first transfer were served where the last slip was paid. */
export function termsFor(record, month, today) {
  const hasMovedSince = record.postings.some(
    ({fromDate}) => firstDayOf(month) < fromDate && fromDate <= today,
  );
  return {
    month,
    officeId:
      (hasMovedSince && record.lastRun?.offices.at(-1)) || record.officeId,
    contributes: record.pensionScheme !== 'ops',
  };
}

export function workingsOf(record, rates, terms, drawn) {
  const {month, officeId, contributes} = terms;
  const {
    fromMonth = month,
    toMonth = month,
    offices = [],
  } = record.lastRun ?? {};
  const workings = {
    drawn,
    contributes,
    fromMonth: earlierOf(fromMonth, month),
    toMonth: laterOf(toMonth, month),
    offices: [...offices.filter(office => office !== officeId), officeId],
  };
  workings.basis = basisOf(record, rates, workings);
  return workings;
}

/** Gives each record the `posted` months that a back-dated change may have touched. */
export async function addPostedMonths({db}, records, rates) {
  const changed = records
    .filter(
      record =>
        record.lastRun &&
        record.lastRun.basis !== basisOf(record, rates, record.lastRun),
    )
    .map(({id}) => id);
  const postedFor = byEmployee(
    await db.all(sql`
      select employee_id, month, workings -> 'offices' ->> -1 as office_id,
        (workings -> 'contributes')::boolean as contributes,
        workings -> 'drawn' as drawn, workings -> 'corrected' as corrected
      from pay_slips where employee_id = any (${changed}) and source = 'run'`),
  );
  for (const record of records) {
    record.posted = postedFor(record.id);
  }
}
