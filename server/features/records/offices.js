import {Refusal} from '@sevabahi/rules/Refusal.js';
import {refuseAt} from '../../db/constraints.js';
import {transactional} from '../../db/database.js';
import {readPage} from '../../db/paging.js';
import {isRepeat} from '../../db/receipts.js';
import {
  assignments,
  containing,
  empty,
  sql,
  valuesOf,
  when,
} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';

/** An Office with its parent's name, selected from `offices o`. */
export const OFFICE = sql`
  o.id, o.name, o.parent_office_id, o.created_at,
  (select name from offices where id = o.parent_office_id) as parent_office_name`;

const refuseOfficeRow = refuseAt({
  office_name_taken: 'name',
  unknown_office: 'parentOfficeId',
});

export function listOffices({db}, {q, parentOfficeId, ...page}) {
  const select = sql`
    select ${OFFICE} from offices o where true
    ${q ? sql`and name ilike ${containing(q)}` : empty}
    ${when(parentOfficeId, sql`and parent_office_id = ${parentOfficeId}`)}`;
  return readPage(db, select, {...page, by: ['name', 'id']});
}

async function findOffice({db}, id) {
  const office = await db.one(
    sql`select ${OFFICE} from offices o where id = ${id}`,
  );
  if (!office) {
    throw new Refusal('not_found');
  }
  return office;
}

/** An office's page: how many serve there, and who decides for them today. */
export const readOffice = async (context, id) => ({
  ...(await findOffice(context, id)),
  ...(await context.db.one(sql`
    select (select count(*) from employees where office_id = ${id} and status <> 'retired') as staff_count,
      array(
        select full_name from office_officers(${id}, ${context.today}) join employees on id = officer_id
        order by full_name) as officer_names`)),
});

export const createOffice = transactional(async (context, input) => {
  const {db, now} = context;
  if (await isRepeat(context, 'create office', input)) {
    return findOffice(context, input.id);
  }
  const office = await db
    .one(
      sql`insert into offices as o ${valuesOf({...input, createdAt: now})} returning ${OFFICE}`,
    )
    .catch(refuseOfficeRow);
  await recordAudit(context, {
    entity: 'office',
    entityId: office.id,
    after: office,
  });
  return office;
});

async function refuseCycle({db}, id, parentOfficeId) {
  const isAboveParent = await db.value(sql`
    with recursive above (id) as (
      select ${parentOfficeId}::uuid
      union
      select o.parent_office_id from offices o join above using (id))
    select exists (select from above where id = ${id})`);
  if (isAboveParent) {
    throw new Refusal('office_cycle', {field: 'parentOfficeId'});
  }
}

export const editOffice = transactional(
  async (context, id, {reason, ...edits}) => {
    const {db} = context;
    // Two moves that are each sound could close a loop together, so they take turns.
    await db.run(
      sql`select pg_advisory_xact_lock(hashtext('sevabahi.offices'))`,
    );
    const before = await findOffice(context, id);
    if (
      Object.entries(edits).every(([name, value]) => value === before[name])
    ) {
      return before;
    }
    if (edits.parentOfficeId) {
      await refuseCycle(context, id, edits.parentOfficeId);
    }
    const after = await db
      .one(
        sql`update offices o set ${assignments(edits)} where id = ${id} returning ${OFFICE}`,
      )
      .catch(refuseOfficeRow);
    await recordAudit(context, {
      entity: 'office',
      entityId: id,
      before,
      after,
      reason,
    });
    return after;
  },
);
