import {addDays} from '@sevabahi/rules/dates.js';
import {giveCharge} from '../../../server/features/charges/actions.js';

export default async function addCharges({today, offices, people, as}) {
  await giveCharge(as('A101', 4), {
    employeeId: people.O303.id,
    officeId: offices.dhar.id,
    fromDate: addDays(today, -3),
    toDate: addDays(today, 60),
    orderNumber: 'Estt/AC/14',
    reason: 'The Deputy Director is on election duty',
  });
}
