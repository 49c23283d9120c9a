import {refuseAt} from '../../db/constraints.js';
import {transactional} from '../../db/database.js';
import {readPage} from '../../db/paging.js';
import {isRepeat} from '../../db/receipts.js';
import {containing, empty, sql, valuesOf} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';

const OFFICE = sql`
  o.id, o.name, o.parent_office_id, o.created_at,
  (select name from offices where id = o.parent_office_id) as parent_office_name`;

export const listOffices = ({db}, {q, ...page}) =>
  readPage(
    db,
    sql`select ${OFFICE} from offices o ${q ? sql`where name ilike ${containing(q)}` : empty}`,
    {...page, by: ['name', 'id']},
  );

export const createOffice = transactional(async (context, input) => {
  const {db, now} = context;
  if (await isRepeat(context, 'create office', input)) {
    return db.one(sql`select ${OFFICE} from offices o where id = ${input.id}`);
  }
  const office = await db
    .one(
      sql`insert into offices as o ${valuesOf({...input, createdAt: now})} returning ${OFFICE}`,
    )
    .catch(
      refuseAt({office_name_taken: 'name', unknown_office: 'parentOfficeId'}),
    );
  await recordAudit(context, {
    entity: 'office',
    entityId: office.id,
    after: office,
  });
  return office;
});
