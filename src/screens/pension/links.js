import {isPensionEligible} from '@sevabahi/rules/employees.js';
import {SUBJECTS} from '../../constants/subjects';

const look = SUBJECTS.pension;

export default {
  tiles: [
    {
      ...look,
      title: 'pension.title',
      screen: 'Pension',
      shownTo: me => me.pensionEligible,
    },
  ],
  employeeLinks: [
    {
      ...look,
      title: 'pension.summary',
      screen: 'PensionSummary',
      shownTo: (me, employee) => isPensionEligible(employee, me.today),
    },
  ],
  targets: {
    pensionCase: {...look, screen: 'PensionCase'},
    pensionPapers: {...look, screen: 'Pension'},
  },
  drafts: {
    PensionPapers: ({step}, {t}) => ({
      icon: look.icon,
      title: t('pension.papers'),
      subtitle: t(`pensionStep.${step}.title`),
    }),
  },
};
