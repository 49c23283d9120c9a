import {transactional} from '../../db/database.js';
import {assignments, empty, sql, when, withWrites} from '../../db/sql.js';
import {stateChangeOf} from '../../registers/stateChanges.js';
import {KINDS} from './kinds.js';

export const buildNotice = ({id, kind, particulars}, applicant, eventName) => ({
  key: `${kind}_${eventName}`,
  values: {
    fullName: applicant.fullName,
    ...KINDS[kind].noticeValues(particulars),
  },
  targetType: 'application',
  targetId: id,
});

/** Gives `input` without an `id` that only echoes the application's own, and so is no idempotency key. */
export const omitEchoedId = (applicationId, input) =>
  input.id === applicationId ? {...input, id: undefined} : input;

export const buildApplicationUpdate = (id, changes) =>
  sql`update applications set ${assignments(changes)} where id = ${id}`;

const runWithFollowUps = transactional(
  async (context, statement, followUps, {applicant, application}) => {
    const row = await context.db.one(statement);
    for (const followUp of followUps) {
      await followUp(context, applicant, application);
    }
    return row;
  },
);

/**
 * Saves a state change: one statement for its `writes` and its history, then its kind's
 * follow-ups. `application` is in its new state. Returns the row of `resultColumns`.
 *
 * The caller either holds the applicant's lock or gives a `precondition`: the
 * `registerVersion` that it read before anything else, and any `receiptInsert`.
 */
export function saveChange(context, change, precondition) {
  const {
    applicant,
    application,
    remark,
    writes,
    resultColumns = sql`null`,
  } = change;
  const {id, kind, state} = application;
  const receiptInsert = precondition?.receiptInsert;
  const receipt = receiptInsert && sql`${receiptInsert} returning id`;
  const history = stateChangeOf(context, id, state, remark);
  const versionCheck = precondition
    ? sql`lock_employee_at_version(${applicant.id}, ${precondition.registerVersion}),`
    : empty;
  // The SELECT runs before the other writes, so the receipt and the lock come first, as in a transaction.
  const statement = sql`
    ${withWrites({receipt, history, ...writes})}
    select ${versionCheck} ${resultColumns} ${when(receipt, sql`from receipt`)}`;
  const followUps = KINDS[kind].listFollowUps(context, application);
  return followUps.length === 0
    ? context.db.one(statement)
    : runWithFollowUps(context, statement, followUps, change);
}
