import {actingRole} from '@sevabahi/rules/access.js';

const CHARGE_ICON = 'account-switch-outline';

export default {
  tools: [
    {
      icon: 'calendar-account-outline',
      title: 'absences.title',
      screen: 'Absences',
      shownTo: me => actingRole(me) === 'officer',
    },
    {
      icon: CHARGE_ICON,
      title: 'charges.title',
      screen: 'Charges',
      shownTo: me => actingRole(me) === 'admin',
    },
  ],
  targets: {inbox: {icon: CHARGE_ICON, fill: 'primary', screen: 'Inbox'}},
};
