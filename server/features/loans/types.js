import {randomUUID} from 'node:crypto';
import {readForm} from '@sevabahi/rules/forms/checkForm.js';
import {loanTypeForm} from '@sevabahi/rules/forms/loans.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {refuseAt} from '../../db/constraints.js';
import {transactional} from '../../db/database.js';
import {isRepeat} from '../../db/receipts.js';
import {assignments, sql, valuesOf} from '../../db/sql.js';
import {recordAudit} from '../../registers/audit.js';
import {LOAN_TYPE} from '../../registers/loans.js';

const lockType = ({db}, code) =>
  db.one(
    sql`select ${LOAN_TYPE} from loan_types where code = ${code} for no key update`,
  );

async function save(context, statement, before) {
  const after = await context.db
    .one(sql`${statement} returning ${LOAN_TYPE}`)
    .catch(refuseAt({loan_type_exists: 'name'}));
  await recordAudit(context, {
    entity: 'loanType',
    entityId: after.code,
    before,
    after,
  });
  return after;
}

export const createLoanType = transactional(async (context, input) => {
  const {id: code = randomUUID(), ...fields} = input;
  return (await isRepeat(context, 'create loan type', input))
    ? lockType(context, code)
    : save(context, sql`insert into loan_types ${valuesOf({...fields, code})}`);
});

export const changeLoanType = transactional(async (context, code, changes) => {
  const before = await lockType(context, code);
  if (!before) {
    throw new Refusal('not_found');
  }
  const fields = readForm(loanTypeForm, {...before, ...changes});
  return save(
    context,
    sql`update loan_types set ${assignments(fields)} where code = ${code}`,
    before,
  );
});
