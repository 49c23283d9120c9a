import {actingRole} from '@sevabahi/rules/access.js';
import {SUBJECTS} from '../../constants/subjects';
import {GIVING_BACK_ICONS} from './cards';

const {icon} = SUBJECTS.leave;

const givingBackDraft =
  kind =>
  (values, {t}) => ({
    icon: GIVING_BACK_ICONS[kind],
    title: t(`leave.${kind}.title`),
    subtitle: values.reason,
  });

export default {
  tiles: [{...SUBJECTS.leave, title: 'leave.title', screen: 'Leave'}],
  tools: [
    {
      icon: 'calendar-edit',
      title: 'leaveTypes.title',
      screen: 'LeaveTypes',
      shownTo: me => actingRole(me) === 'admin',
    },
  ],
  employeeLinks: [{icon, title: 'leave.account', screen: 'LeaveAccount'}],
  drafts: {
    ApplyLeave: (values, {t, format}) => ({
      icon,
      title: t('leave.title'),
      subtitle: [values.fromDate && format.span(values), values.reason]
        .filter(Boolean)
        .join(' · '),
    }),
    JoiningReport: givingBackDraft('joiningReport'),
    LeaveWithdrawal: givingBackDraft('leaveWithdrawal'),
  },
};
