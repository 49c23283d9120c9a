import {Refusal} from '@sevabahi/rules/Refusal.js';
import {readPage} from '../../db/paging.js';
import {containing, empty, sql} from '../../db/sql.js';

const charges = today => sql`
  select c.id, c.employee_id, c.office_id, c.from_date, c.to_date, c.order_number,
    e.full_name, e.employee_code, e.designation, o.name as office_name,
    case when c.to_date < ${today} then 'ended' when c.from_date > ${today} then 'upcoming'
      else 'running' end as state
  from additional_charges c
    join employees e on e.id = c.employee_id join offices o on o.id = c.office_id`;

export function listCharges({db, today}, {q, ...page}) {
  const matching = q
    ? sql`where concat_ws(' ', e.full_name, e.employee_code, o.name) ilike ${containing(q)}`
    : empty;
  return readPage(db, sql`${charges(today)} ${matching}`, {
    ...page,
    by: ['toDate', 'id'],
    descending: true,
  });
}

export async function readCharge({db, today}, id) {
  const charge = await db.one(sql`${charges(today)} where c.id = ${id}`);
  if (!charge) {
    throw new Refusal('not_found');
  }
  return charge;
}
