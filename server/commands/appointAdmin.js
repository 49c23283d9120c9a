import {parseArgs} from 'node:util';
import {appointAdmin} from '../features/records/appointAdmin.js';
import {runCommand} from './runCommand.js';

await runCommand(async context => {
  const {code} = parseArgs({options: {code: {type: 'string'}}}).values;
  if (!code) {
    throw new Error('Usage: npm run admin:appoint -- --code E1042');
  }
  const {fullName, employeeCode} = await appointAdmin(context, code);
  console.log(`${fullName} (${employeeCode}) is now an administrator.`);
});
