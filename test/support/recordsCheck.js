import {checkRecords} from '../../server/features/recordsCheck/checkRecords.js';

export async function findFailedChecks({db}) {
  const results = await checkRecords({db});
  return results.filter(({violationCount}) => violationCount > 0);
}
