import {SUBJECTS} from '../../constants/subjects';
import {leaveName} from './leaveName';

export const GIVING_BACK_ICONS = {
  joiningReport: 'account-arrow-left-outline',
  leaveWithdrawal: 'calendar-remove-outline',
};

const datesOf = (application, format) => ({
  icon: 'calendar-range',
  value: `${format.span(application)} · ${format.days(application.days)}`,
});

export const leaveCard = (application, {t, format}) => ({
  icon: SUBJECTS.leave.icon,
  title: leaveName(t, application.leaveCode, application.leaveName),
  subtitle: application.reason,
  facts: [
    datesOf(application, format),
    application.daysGivenBack > 0 && {
      icon: 'undo-variant',
      label: t('leave.daysGivenBack'),
      value: application.daysGivenBack,
    },
  ],
});

export const givingBackCard = (application, {t, format}) => ({
  icon: GIVING_BACK_ICONS[application.kind],
  title: t(`leave.${application.kind}.title`),
  subtitle: t('leave.givesBack', {
    name: leaveName(t, application.leaveCode, application.leaveName),
  }),
  facts: [datesOf(application, format)],
});
