import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {fillText} from '@sevabahi/rules/texts/fillText.js';
import {NOTICES} from '@sevabahi/rules/texts/index.js';
import {transactional} from '../../db/database.js';
import {sql} from '../../db/sql.js';
import {queueJob} from '../../jobs/queue.js';
import {recordAudit} from '../../registers/audit.js';
import {lockOtherEmployee} from '../../registers/employees.js';
import {clearLockout} from '../accounts/lockout.js';
import {readAccount} from './queries.js';

const RESET_BLOCK_MS = 24 * HOUR_MS;

/** Gives an account's owner time to object before the new number can set a password. */
export async function guardChangedMobile(context, {id, mobile}, values) {
  const {db, now} = context;
  await db.run(sql`
    update accounts set reset_blocked_until = ${new Date(+now + RESET_BLOCK_MS)} where employee_id = ${id}`);
  // A code asked for before the change could otherwise be resent to the new number.
  await db.run(sql`delete from challenges where employee_id = ${id}`);
  await queueJob(context, 'warnOldMobile', {
    to: mobile,
    text: fillText(NOTICES.mobile_changed, values),
  });
}

export const unlockAccount = transactional(async (context, id) => {
  const employee = await lockOtherEmployee(context, id);
  const account = await readAccount(context, employee);
  // Failures short of a lock stay, or guesses could go on unseen.
  if (account.lockedUntil) {
    await clearLockout(context, employee.employeeCode);
    await recordAudit(context, {
      entity: 'account',
      entityId: id,
      employeeId: id,
      before: {locked: true},
      after: {locked: false},
    });
  }
  return {...account, lockedUntil: null};
});
