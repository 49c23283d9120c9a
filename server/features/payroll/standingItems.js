import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {standingItemForm} from '@sevabahi/rules/forms/salary.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {refuseAt} from '../../db/constraints.js';
import {transactional} from '../../db/database.js';
import {readPage} from '../../db/paging.js';
import {isRepeat} from '../../db/receipts.js';
import {assignments, sql} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';
import {lockOtherEmployee} from '../../registers/employees.js';
import {
  addStandingItems,
  STANDING_ITEM,
} from '../../registers/standingItems.js';

const refuseDouble = refuseAt({standing_item_exists: 'label'});

const audit = (context, before, after) =>
  recordAudit(context, {
    entity: 'standingItem',
    entityId: (after ?? before).id,
    employeeId: (after ?? before).employeeId,
    before,
    after,
  });

async function findItem({db}, id) {
  const item = await db.one(
    sql`select ${STANDING_ITEM} from standing_items where id = ${id}`,
  );
  if (!item) {
    throw new Refusal('not_found');
  }
  return item;
}

async function lockItem(context, id) {
  await lockOtherEmployee(context, (await findItem(context, id)).employeeId);
  return findItem(context, id);
}

export const listStandingItems = ({db}, employee, page) =>
  readPage(
    db,
    sql`select ${STANDING_ITEM} from standing_items where employee_id = ${employee.id}`,
    {...page, by: ['fromMonth', 'label'], descending: true},
  );

export const createStandingItem = transactional(
  async (context, employeeId, input) => {
    if (await isRepeat(context, `add standing item ${employeeId}`, input)) {
      return findItem(context, input.id);
    }
    await lockOtherEmployee(context, employeeId);
    const [item] = await addStandingItems(context, [
      {...input, employeeId},
    ]).catch(refuseDouble);
    await audit(context, null, item);
    return item;
  },
);

export const changeStandingItem = transactional(
  async (context, id, changes) => {
    const before = await lockItem(context, id);
    const fields = readForm(standingItemForm, {...before, ...changes});
    const after = await context.db
      .one(
        sql`update standing_items set ${assignments(fields)} where id = ${id} returning ${STANDING_ITEM}`,
      )
      .catch(refuseDouble);
    await audit(context, before, after);
    return after;
  },
);

export const removeStandingItem = transactional(async (context, id) => {
  const item = await lockItem(context, id);
  await context.db.run(sql`delete from standing_items where id = ${id}`);
  await audit(context, item);
  return item;
});
