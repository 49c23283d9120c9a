import {changedLines} from '@sevabahi/rules/pay/payRun.js';
import {netOf, totalOf} from '@sevabahi/rules/pay/slips.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {sql} from '../../db/sql.js';

/** A report names this many exceptions, and as many changes. It counts them all. */
const MOST_LISTED = 500;

const personOf = ({id, employeeCode, fullName}) => ({
  employeeId: id,
  employeeCode,
  fullName,
});

const byName = (a, b) => a.fullName.localeCompare(b.fullName);

async function describeChanges({db}, changes) {
  const earlier = await db.all(sql`
    select id, month, earnings, deductions, net from pay_slips
    where id = any (${changes.map(({previousId}) => previousId)})`);
  return changes.map(({previousId, slip, ...person}) => {
    const previous = earlier.find(({id}) => id === previousId);
    return {
      ...person,
      previousMonth: previous.month,
      previousNet: previous.net,
      net: netOf(slip),
      lines: changedLines(previous, slip),
    };
  });
}

/** Gathers a run's totals, exceptions and changes, in memory that does not grow with the run. */
export function createReport() {
  const counts = {
    posted: 0,
    alreadyPosted: 0,
    exceptionCount: 0,
    changedCount: 0,
  };
  const totals = {earnings: 0, deductions: 0, net: 0, loanRecoveries: 0};
  const exceptions = [];
  const changes = [];
  return {
    addAlreadyPosted: count => (counts.alreadyPosted += count),

    addException(record, {code, values}) {
      if (++counts.exceptionCount <= MOST_LISTED) {
        const {message} = new Refusal(code, {values});
        exceptions.push({...personOf(record), code, values, message});
      }
    },

    addSlip(record, slip) {
      const {previousId, previousGross, previousNet} = record;
      const gross = totalOf(slip.earnings);
      const net = netOf(slip);
      counts.posted++;
      totals.earnings += gross;
      totals.deductions += gross - net;
      totals.net += net;
      totals.loanRecoveries += totalOf(
        slip.deductions.filter(line => line.loanId),
      );
      const differs =
        previousId && (gross !== previousGross || net !== previousNet);
      if (differs && ++counts.changedCount <= MOST_LISTED) {
        changes.push({...personOf(record), previousId, slip});
      }
    },

    finish: async context => ({
      ...counts,
      totals,
      exceptions: exceptions.sort(byName),
      changed: (await describeChanges(context, changes)).sort(byName),
    }),
  };
}
