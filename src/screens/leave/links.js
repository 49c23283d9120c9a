import {SUBJECTS} from '../../constants/subjects';

const {icon} = SUBJECTS.leave;

export default {
  tiles: [{...SUBJECTS.leave, title: 'leave.title', screen: 'Leave'}],
  employeeLinks: [{icon, title: 'leave.account', screen: 'LeaveAccount'}],
  drafts: {
    ApplyLeave: (values, {t, format}) => ({
      icon,
      title: t('leave.title'),
      subtitle: [values.fromDate && format.span(values), values.reason]
        .filter(Boolean)
        .join(' · '),
    }),
  },
};
