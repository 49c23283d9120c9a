import {SUBJECTS} from '../../constants/subjects';

const {icon} = SUBJECTS.loans;

export default {
  tiles: [{...SUBJECTS.loans, title: 'loans.title', screen: 'Loans'}],
  employeeLinks: [{icon, title: 'loans.account', screen: 'Loans'}],
  targets: {loan: {...SUBJECTS.loans, screen: 'Loan'}},
  drafts: {
    ApplyLoan: (values, {t}) => ({
      icon,
      title: t('loans.loan'),
      subtitle: values.purpose,
    }),
  },
};
