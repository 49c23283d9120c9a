import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {commutationForm} from '@sevabahi/rules/forms/pension.js';
import {basisOf} from '@sevabahi/rules/pension/basis.js';
import {requireEligible} from '@sevabahi/rules/pension/cases.js';
import {findGaps} from '@sevabahi/rules/pension/gaps.js';
import {workOutSheet} from '@sevabahi/rules/pension/sheet.js';
import {sql} from '../../db/sql.js';
import {readLoansOf} from '../../registers/loans.js';
import {readRatesOn} from '../../registers/rates.js';
import {byEmployee} from '../payroll/byEmployee.js';
import {openGapsRequestOf} from '../submissions/gapsRequest.js';

const idsOf = employees => employees.map(({id}) => id);

/** Gives a function from an employee's id to the events that stand in their Service Book, oldest first. */
const readCareers = async ({db}, employees) =>
  byEmployee(
    await db.all(sql`
      select id, seq, employee_id, type, effective_date, details, source, source_ref from service_events
      where employee_id = any (${idsOf(employees)}) and not struck_out
      order by employee_id, effective_date, seq`),
  );

export const gapsOf = ({settings}, employee, events) =>
  findGaps(employee, events, settings.eventCoverMonths);

const readEarnedLeave = async ({db}, employees) =>
  byEmployee(
    await db.all(sql`
      select employee_id, sum(change) as balance from leave_ledger
      where employee_id = any (${idsOf(employees)}) and leave_code = 'EL' group by employee_id`),
  );

/** Each employee's gaps, basis and worked sheet as they stand today, in the same order. */
export async function workOutSummaries(context, employees, commutePercent) {
  const careerOf = await readCareers(context, employees);
  const leaveOf = await readEarnedLeave(context, employees);
  const loansOf = byEmployee(await readLoansOf(context, idsOf(employees)));
  const ratesOn = {};
  for (const {retirementDate} of employees) {
    ratesOn[retirementDate] ??= await readRatesOn(context, retirementDate);
  }
  return employees.map(employee => {
    const events = careerOf(employee.id);
    const basis = basisOf({
      employee,
      events,
      rates: ratesOn[employee.retirementDate],
      earnedLeave: leaveOf(employee.id)[0]?.balance,
      loans: loansOf(employee.id),
      today: context.today,
    });
    return {
      gaps: gapsOf(context, employee, events),
      disciplinaryEvents: events
        .filter(({type}) => type === 'disciplinary')
        .map(({id, effectiveDate}) => ({id, effectiveDate})),
      basis,
      ...workOutSheet(basis, commutePercent),
    };
  });
}

export const workOutSummary = async (context, employee, commutePercent) =>
  (await workOutSummaries(context, [employee], commutePercent))[0];

/** The summary for a choice of commutation. It refuses someone too far from retirement, and a share above the limit. */
export async function offerSummary(context, employee, {commutePercent} = {}) {
  requireEligible(employee, context.today);
  const summary = await workOutSummary(context, employee, commutePercent ?? 0);
  readForm(commutationForm(summary.basis.rates.commutationLimit), {
    commutePercent,
  });
  return summary;
}

/** The open request about an employee's gaps. It is a submission, so only they are told of it. */
export const findGapsRequestId = ({db, actor}, employee, {gaps}) =>
  employee.id === actor.id && gaps.length > 0
    ? db.value(sql`select ${openGapsRequestOf(actor.id)}`)
    : null;
