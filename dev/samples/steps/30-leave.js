import {addDays, halfYearOf} from '@sevabahi/rules/dates.js';
import {
  cancelApplication,
  submitApplication,
} from '../../../server/features/applications/actions.js';
import {decideApplication} from '../../../server/features/applications/decisions.js';
import {enterLeave} from '../../../server/features/leave/entries.js';
import {settleEveryone} from '../../../server/features/leaveYear/settle.js';

// With the leave sanctioned below, E401 is left with 10 days.
const EARNED_LEAVE = {E401: 14, E402: 2};

// Who, type, first day from today, days, reason, then any decision with its officer and remark.
const APPLICATIONS = [
  ['E401', 'EL', -60, 4, 'Niece’s wedding in Ujjain', 'sanction', 'O301'],
  [
    'E401',
    'CL',
    -25,
    1,
    'Bank work',
    'reject',
    'O301',
    'The audit team visits that day.',
  ],
  [
    'E410',
    'HPL',
    -40,
    6,
    'Recovering from dengue',
    'sanction',
    'O301',
    'Get well soon.',
  ],
  ['E413', 'EL', -30, 5, 'Harvest at the family farm', 'sanction', 'O302'],
  ['E415', 'EOL', -200, 15, 'Building the family house', 'sanction', 'O302'],
  ['E419', 'COM', -50, 7, 'Knee operation', 'sanction', 'O302'],
  ['E428', 'ML', -45, 180, 'Birth of my first child', 'sanction', 'O306'],
  ['E412', 'CL', -12, 2, 'Personal work', 'cancel'],
  [
    'E403',
    'EL',
    20,
    3,
    'Personal',
    'return',
    'O301',
    'Please say where you can be reached during the leave.',
  ],
  ['E412', 'EL', 8, 6, 'Brother’s wedding', 'sanction', 'O301'],
  ['E409', 'EL', 9, 5, 'Daughter’s college admission in Pune'],
  ['E411', 'CL', 12, 2, 'Visit to Amritsar'],
  ['E410', 'EL', 14, 10, 'Pilgrimage to Rameswaram'],
  ['E414', 'EL', 10, 4, 'Moving house'],
  ['E416', 'CL', 13, 1, 'Parents’ day at school'],
  ['O301', 'EL', 30, 7, 'Family holiday'],
  ['E429', 'CL', 11, 2, 'Village fair duties at home'],
];

const OPENED_DAYS_AGO = 230;

async function openAccounts({today, people, as}) {
  const year = Number(today.slice(0, 4));
  for (const [index, {id, employeeCode, joiningDate}] of Object.values(
    people,
  ).entries()) {
    const years = year - joiningDate.slice(0, 4);
    const balances = {
      EL: EARNED_LEAVE[employeeCode] ?? Math.min(years * 8 + index, 290),
      HPL: years * 11 + (index % 9),
      CL: 1 + (index % 7),
    };
    for (const [leaveCode, change] of Object.entries(balances)) {
      // A fixed balance opens with this half-year, so that no credit has fallen due since.
      const isFixed = leaveCode === 'EL' && employeeCode in EARNED_LEAVE;
      const admin = as(
        employeeCode === 'A101' ? 'A102' : 'A101',
        isFixed ? 0 : OPENED_DAYS_AGO,
      );
      await enterLeave(admin, id, {
        leaveCode,
        date: isFixed ? halfYearOf(today).fromDate : `${year - 2}-10-01`,
        change,
        reason: 'Brought forward from the paper leave account',
      });
    }
  }
}

async function returnEarly({today, as}) {
  const leave = await submitApplication(as('E422', 50), 'leave', {
    leaveCode: 'EL',
    fromDate: addDays(today, -35),
    toDate: addDays(today, -21),
    reason: 'Looking after my mother',
  });
  await decideApplication(as('O303', 49), leave.id, {decision: 'sanction'});
  const report = await submitApplication(as('E422', 25), 'joiningReport', {
    leaveApplicationId: leave.id,
    rejoinedOn: addDays(today, -25),
    reason: 'She recovered sooner than expected',
  });
  await decideApplication(as('O303', 24), report.id, {decision: 'sanction'});
}

export default async function addLeave(department) {
  const {today, as} = department;
  await openAccounts(department);
  for (const [
    code,
    leaveCode,
    startsIn,
    days,
    reason,
    decision,
    officer,
    remark,
  ] of APPLICATIONS) {
    const daysAgo = Math.max(15 - startsIn, 2);
    const fromDate = addDays(today, startsIn);
    const {id} = await submitApplication(as(code, daysAgo), 'leave', {
      leaveCode,
      fromDate,
      toDate: addDays(fromDate, days - 1),
      reason,
    });
    if (decision === 'cancel') {
      await cancelApplication(as(code, daysAgo - 1), id);
    } else if (decision) {
      await decideApplication(as(officer, daysAgo - 1), id, {decision, remark});
    }
  }

  // Leave on 3–5 March, to try an overlap against.
  const year = Number(today.slice(0, 4)) + (today.slice(5) < '03-03' ? 0 : 1);
  const march = await submitApplication(as('E401', 9), 'leave', {
    leaveCode: 'HPL',
    fromDate: `${year}-03-03`,
    toDate: `${year}-03-05`,
    reason: 'Cataract operation',
  });
  await decideApplication(as('O301', 8), march.id, {decision: 'sanction'});

  await returnEarly(department);
  await settleEveryone(as(null));
}
