import {checkRecords} from '../features/recordsCheck/checkRecords.js';
import {runCommand} from './runCommand.js';

function printResult({title, violationCount, examples}) {
  console.log(`${violationCount === 0 ? 'ok    ' : 'FAILED'}  ${title}`);
  for (const {employeeCode, description} of examples) {
    console.log(`          Employee ${employeeCode}, ${description}`);
  }
  if (violationCount > examples.length) {
    console.log(`          and ${violationCount - examples.length} more`);
  }
}

async function printReport(context) {
  const results = await checkRecords(context, printResult);
  const failures = results.filter(({violationCount}) => violationCount > 0);
  if (failures.length > 0) {
    throw new Error(`${failures.length} of ${results.length} checks failed.`);
  }
  console.log(`All ${results.length} checks passed.`);
}

await runCommand(printReport, {skipMigrations: true});
