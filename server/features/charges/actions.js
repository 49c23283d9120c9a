import {actingRole} from '@sevabahi/rules/access.js';
import {addDays} from '@sevabahi/rules/dates.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {refuseAt} from '../../db/constraints.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {sql, valuesOf} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';
import {lockEmployee} from '../../registers/employees.js';
import {notify} from '../../registers/notifications.js';
import {readCharge} from './queries.js';

const refuseClash = refuseAt({
  charge_overlap: 'toDate',
  unknown_office: 'officeId',
});

const termsOf = ({officeName, fromDate, toDate, orderNumber}) => ({
  officeName,
  fromDate,
  toDate,
  orderNumber,
});

function checkLastDay({today}, {retirementDate}, {fromDate, toDate}) {
  const code =
    (toDate < fromDate && 'end_before_start') ||
    (toDate < today && 'charge_in_past') ||
    (toDate > retirementDate && 'charge_past_retirement');
  if (code) {
    throw new Refusal(code, {field: 'toDate', values: {retirementDate}});
  }
}

async function auditAndTell(context, key, {before, after, reason}) {
  const charge = after ?? before;
  await recordAudit(context, {
    entity: 'additionalCharge',
    entityId: charge.id,
    employeeId: charge.employeeId,
    before: before && termsOf(before),
    after: after && termsOf(after),
    reason,
  });
  await notify(context, charge.employeeId, {
    key,
    values: termsOf(charge),
    targetType: 'inbox',
    targetId: charge.officeId,
  });
}

async function lockOpenCharge(context, id) {
  const officer = await lockEmployee(
    context,
    sql`(select employee_id from additional_charges where id = ${id})`,
  );
  const before = await readCharge(context, id);
  if (before.state === 'ended') {
    throw new Refusal('charge_over');
  }
  return {officer, before};
}

async function setLastDay(context, id, toDate) {
  await context.db
    .run(
      sql`update additional_charges set to_date = ${toDate} where id = ${id}`,
    )
    .catch(refuseClash);
  return readCharge(context, id);
}

export const giveCharge = transactional(async (context, input) => {
  if (await isRepeat(context, 'give charge', input)) {
    return readCharge(context, input.id);
  }
  const {reason, ...charge} = input;
  const officer = await lockEmployee(context, charge.employeeId);
  if (actingRole(officer) !== 'officer') {
    throw new Refusal('charge_needs_officer', {field: 'employeeId'});
  }
  if (officer.officeId === charge.officeId) {
    throw new Refusal('charge_of_own_office', {field: 'officeId'});
  }
  checkLastDay(context, officer, charge);
  const id = await context.db
    .value(sql`insert into additional_charges ${valuesOf(charge)} returning id`)
    .catch(refuseClash);
  const after = await readCharge(context, id);
  await auditAndTell(context, 'charge_given', {after, reason});
  return after;
});

export const changeCharge = transactional(
  async (context, id, {toDate, reason}) => {
    const {officer, before} = await lockOpenCharge(context, id);
    if (toDate === before.toDate) {
      return before;
    }
    checkLastDay(context, officer, {...before, toDate});
    const after = await setLastDay(context, id, toDate);
    await auditAndTell(context, 'charge_changed', {before, after, reason});
    return after;
  },
);

/** Takes the charge away at once. One that has not run a whole day stays only in the audit log. */
export const endCharge = transactional(async (context, id, {reason}) => {
  const {db, today} = context;
  const {before} = await lockOpenCharge(context, id);
  let after;
  if (before.fromDate < today) {
    after = await setLastDay(context, id, addDays(today, -1));
  } else {
    await db.run(sql`delete from additional_charges where id = ${id}`);
  }
  await auditAndTell(context, 'charge_ended', {before, after, reason});
  return after ?? {...before, state: 'ended'};
});
