import {keepsAccount, TERMS} from '@sevabahi/rules/leavePeriods.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {refuseAt} from '../../db/constraints.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {
  aliasColumns,
  assignments,
  columns,
  sql,
  valuesOf,
} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';

const SETTINGS = [
  'name',
  'accountCode',
  'debitFactor',
  'payPercent',
  ...TERMS,
  'maxDaysAtATime',
  'maxDaysInCareer',
];
const FIELDS = ['code', ...SETTINGS, 'earlierTerms'];
const LEAVE_TYPE = columns(FIELDS);

const refuseTaken = refuseAt({
  leave_code_taken: 'code',
  leave_name_taken: 'name',
});

const pick = (record, fields) =>
  Object.fromEntries(fields.map(field => [field, record[field]]));

const JSON_KEYS = aliasColumns(FIELDS);

const fromLeaveTypes = clauses =>
  sql`from (select ${LEAVE_TYPE} from leave_types ${clauses}) t (${JSON_KEYS})`;

/** One JSON value: every LeaveType that meets the SQL `condition`. */
export const selectLeaveTypes = (condition = sql`true`) =>
  sql`(select coalesce(json_agg(t), '[]') ${fromLeaveTypes(sql`where ${condition} order by seq`)})`;

/** One JSON value: the LeaveType with this `code`. */
export const selectLeaveType = code =>
  sql`(select to_json(t) ${fromLeaveTypes(sql`where code = ${code}`)})`;

export const readLeaveTypes = ({db}) =>
  db.value(sql`select ${selectLeaveTypes()}`);

export const findLeaveType = ({db}, code) =>
  db.one(sql`select ${LEAVE_TYPE} from leave_types where code = ${code}`);

// One type can depend on another, so administrators change them in turn.
const lockTypes = ({db}) =>
  db.run(sql`lock table leave_types in share row exclusive mode`);

async function checkAccount(context, type) {
  if (type.accountCode && !keepsAccount(type)) {
    const charged = await findLeaveType(context, type.accountCode);
    if (!charged || !keepsAccount(charged)) {
      throw new Refusal('no_leave_account', {field: 'accountCode'});
    }
  }
}

export const createLeaveType = transactional(async (context, input) => {
  if (await isRepeat(context, 'create leave type', input)) {
    return findLeaveType(context, input.code);
  }
  await lockTypes(context);
  const fields = pick(input, ['code', ...SETTINGS]);
  if (fields.accountCode === undefined) {
    fields.accountCode = fields.code;
  }
  await checkAccount(context, fields);
  const type = await context.db
    .one(
      sql`insert into leave_types ${valuesOf(fields)} returning ${LEAVE_TYPE}`,
    )
    .catch(refuseTaken);
  await recordAudit(context, {
    entity: 'leaveType',
    entityId: type.code,
    after: pick(type, ['code', ...SETTINGS]),
  });
  return type;
});

// These two scan a large table when the type is unused, so they run only for a change that needs them.
const hasAccounts = ({db}, code) =>
  db.value(sql`
    select exists (select from leave_ledger where leave_code = ${code} and kind = 'opening')`);

const hasLeave = ({db}, code) =>
  db.value(sql`
    select exists (select from applications where leave_code = ${code} and state in ('submitted', 'sanctioned'))`);

const paysForOthers = ({db}, code) =>
  db.value(sql`
    select exists (select from leave_types where account_code = ${code} and code <> ${code})`);

// These fields would change what past leave paid, or where it was charged.
const USE_CHECKS_BY_FIELD = {
  payPercent: [hasLeave],
  accountCode: [paysForOthers, hasAccounts, hasLeave],
};

async function checkUse(context, code, changedFields) {
  for (const field of changedFields) {
    for (const isInUse of USE_CHECKS_BY_FIELD[field] ?? []) {
      if (await isInUse(context, code)) {
        throw new Refusal('leave_type_in_use', {field});
      }
    }
  }
}

export const changeLeaveType = transactional(async (context, code, input) => {
  await lockTypes(context);
  const before = await findLeaveType(context, code);
  if (!before) {
    throw new Refusal('not_found');
  }
  const changed = SETTINGS.filter(
    field => input[field] !== undefined && input[field] !== before[field],
  );
  if (changed.length === 0) {
    return before;
  }
  const changes = pick(input, changed);
  await checkUse(context, code, changed);
  await checkAccount(context, {...before, ...changes});
  if (
    changed.some(field => TERMS.includes(field)) &&
    (await hasAccounts(context, code))
  ) {
    changes.earlierTerms = JSON.stringify([
      ...before.earlierTerms,
      {until: context.today, ...pick(before, TERMS)},
    ]);
  }
  const after = await context.db
    .one(
      sql`update leave_types set ${assignments(changes)} where code = ${code} returning ${LEAVE_TYPE}`,
    )
    .catch(refuseTaken);
  await recordAudit(context, {
    entity: 'leaveType',
    entityId: code,
    before: pick(before, ['code', ...SETTINGS]),
    after: pick(after, ['code', ...SETTINGS]),
    reason: input.reason,
  });
  return after;
});
