import {isPensionEligible} from '@sevabahi/rules/employees.js';
import {selectValues} from '../../db/sql.js';
import {SIGNED_IN} from '../../http/access.js';
import {loadFeatures} from '../../loadFeatures.js';

// Each feature's home.js gives its fields of Home as SQL values, so that Home is one statement.
const contributions = await loadFeatures('home.js');

async function readHome(context) {
  const {db, actor, today, localTime} = context;
  const values = Object.assign(
    {},
    ...contributions.map(contribute => contribute(context)),
  );
  return {
    today,
    localTime,
    pensionEligible: isPensionEligible(actor, today),
    ...actor,
    ...(await db.one(selectValues(values))),
  };
}

export default [{route: 'GET /me', access: SIGNED_IN, handle: readHome}];
