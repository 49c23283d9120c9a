import {SUBJECTS} from '../../constants/subjects';
import {leaveName} from './leaveName';

const {icon} = SUBJECTS.leave;

export const leaveCard = (application, {t, format}) => ({
  icon,
  title: leaveName(t, application.leaveCode, application.leaveName),
  subtitle: application.reason,
  facts: [
    {
      icon: 'calendar-range',
      value: `${format.span(application)} · ${format.days(application.days)}`,
    },
  ],
});
