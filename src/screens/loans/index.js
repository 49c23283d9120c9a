import ApplyLoanScreen from './ApplyLoanScreen';
import LoanScreen from './LoanScreen';
import LoansScreen from './LoansScreen';
import LoanTypeFormScreen from './LoanTypeFormScreen';
import LoanTypesScreen from './LoanTypesScreen';
import RepaymentScreen from './RepaymentScreen';

export default {
  Loans: LoansScreen,
  Loan: LoanScreen,
  ApplyLoan: ApplyLoanScreen,
  Repayment: RepaymentScreen,
  LoanTypes: LoanTypesScreen,
  LoanTypeForm: LoanTypeFormScreen,
};
