import {parseArgs} from 'node:util';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {createFirstAdmin} from '../features/records/firstAdmin.js';
import {runCommand} from './runCommand.js';

const USAGE =
  'Usage: npm run admin:create -- --code A1 --name "Asha Rao" --mobile 9876543210 --office "Head Office" --born 1980-01-15 --joined 2005-07-01';

const OPTION_OF_FIELD = {
  employeeCode: 'code',
  fullName: 'name',
  mobile: 'mobile',
  officeName: 'office',
  dateOfBirth: 'born',
  joiningDate: 'joined',
  retirementDate: 'retires',
  designation: 'designation',
};

function explain(error) {
  const fields =
    error instanceof Refusal ? Object.entries(error.toJSON().fields) : [];
  if (fields.length === 0) {
    throw error;
  }
  const lines = fields.map(
    ([field, message]) =>
      `--${OPTION_OF_FIELD[field]}: ${error.problems[field].code === 'invalid_date' ? 'Enter a real date as YYYY-MM-DD.' : message}`,
  );
  throw new Error([...lines, USAGE].join('\n'));
}

await runCommand(async context => {
  const names = Object.entries(OPTION_OF_FIELD);
  const {values} = parseArgs({
    options: Object.fromEntries(
      names.map(([, option]) => [option, {type: 'string'}]),
    ),
  });
  const input = Object.fromEntries(
    names.map(([field, option]) => [field, values[option]]),
  );
  const admin = await createFirstAdmin(context, input).catch(explain);
  console.log(
    `${admin.fullName} (${admin.employeeCode}) is now the administrator.`,
  );
  console.log(
    'To set a password, open the app and choose "First time, or forgot your password?".',
  );
});
