import {monthOf, shiftMonth} from '@sevabahi/rules/dates.js';
import {submitApplication} from '../../../server/features/applications/actions.js';
import {decideApplication} from '../../../server/features/applications/decisions.js';
import {changeLoanType} from '../../../server/features/loans/types.js';
import {addLoans} from '../../../server/registers/loans.js';

const CEILINGS = {houseBuilding: 2_500_000, computer: 50_000};
const BROUGHT_FORWARD_MONTHS_AGO = 16;

// Who, principal, instalments, and how many were paid before the loan was brought forward.
const HOUSE_LOANS = [
  ['E404', 600_000, 120, 80],
  ['E411', 900_000, 120, 24],
  ['E413', 480_000, 96, 50],
];

// Who, days ago, type, amount, instalments, purpose, and the officer if it was sanctioned.
const APPLICATIONS = [
  ['E409', 220, 'general', 15_000, 4, 'Festival expenses', 'O301'],
  ['E401', 190, 'computer', 48_000, 24, 'A laptop for office work', 'O301'],
  ['E415', 130, 'general', 50_000, 18, 'Mother’s knee surgery', 'O302'],
  ['E409', 100, 'computer', 45_000, 30, 'A desktop computer', 'O301'],
  ['E409', 3, 'general', 80_000, 24, 'Daughter’s college fees'],
];

export default async function addSampleLoans({today, people, as}) {
  for (const [code, ceiling] of Object.entries(CEILINGS)) {
    await changeLoanType(as('A101', 230), code, {ceiling});
  }
  const recoveredAsOf = shiftMonth(monthOf(today), -BROUGHT_FORWARD_MONTHS_AGO);
  await addLoans(
    as('A101', 230),
    HOUSE_LOANS.map(([code, principal, instalments, paid]) => ({
      employeeId: people[code].id,
      loanType: 'houseBuilding',
      principal,
      instalments,
      startMonth: shiftMonth(recoveredAsOf, 1 - paid),
      recovered: (principal / instalments) * paid,
      recoveredAsOf,
    })),
  );
  for (const [code, daysAgo, ...application] of APPLICATIONS) {
    const [loanType, amount, instalments, purpose, officer] = application;
    const {id} = await submitApplication(as(code, daysAgo), 'loan', {
      loanType,
      amount,
      instalments,
      purpose,
    });
    if (officer) {
      await decideApplication(as(officer, daysAgo - 2), id, {
        decision: 'sanction',
      });
    }
  }
}
