import {SUBJECTS} from '../../constants/subjects';
import {loanName} from './loanName';

export const loanApplicationCard = (application, {t}) => ({
  icon: SUBJECTS.loans.icon,
  title: loanName(t, application.loanType, application.loanName),
  subtitle: application.purpose,
  facts: [
    {
      icon: 'cash-multiple',
      value: t('loans.terms', {
        amount: application.amount,
        count: application.instalments,
      }),
    },
  ],
});
