import {actingRole} from '@sevabahi/rules/access.js';

const shownTo = me => actingRole(me) === 'admin';

export default {
  tools: [
    {icon: 'cash-sync', title: 'payroll.title', screen: 'Payroll', shownTo},
  ],
  employeeLinks: [
    {
      icon: 'cash-clock',
      title: 'payroll.items.title',
      screen: 'StandingItems',
      shownTo,
    },
  ],
};
