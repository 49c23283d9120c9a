import {loanApplicationCard} from './cards';
import LoanApplicationDetails from './LoanApplicationDetails';

export default {
  loan: {
    card: loanApplicationCard,
    Details: LoanApplicationDetails,
    formScreen: 'ApplyLoan',
  },
};
