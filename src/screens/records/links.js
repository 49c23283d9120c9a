import {actingRole} from '@sevabahi/rules/access.js';
import {SUBJECTS} from '../../constants/subjects';

export default {
  employeeLinks: [
    {
      icon: 'history',
      title: 'audit.title',
      screen: 'Audit',
      shownTo: me => actingRole(me) === 'admin',
    },
  ],
  targets: {profile: {...SUBJECTS.profile, screen: 'Profile'}},
};
