import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {text} from '@sevabahi/rules/forms/fields.js';
import {employeeForm} from '@sevabahi/rules/forms/records.js';
import {transactional} from '../../db/database.js';
import {sql} from '../../db/sql.js';
import {createEmployee} from './employees.js';
import {createOffice} from './offices.js';

const firstAdminForm = employeeForm.omit(['officeId']).shape({
  officeName: text().required(),
  designation: text().default('Records Administrator'),
});

/** The way in to a new database, or back in when no administrator can sign in. */
export const createFirstAdmin = transactional(async (context, input) => {
  const {officeName, ...admin} = readForm(firstAdminForm, input);
  const {db} = context;
  const office =
    (await db.one(
      sql`select id from offices where lower(name) = lower(${officeName}) and parent_office_id is null`,
    )) ?? (await createOffice(context, {name: officeName}));
  return createEmployee(context, {
    ...admin,
    officeId: office.id,
    role: 'admin',
  });
});
