import PaySlipScreen from './PaySlipScreen';
import SalaryScreen from './SalaryScreen';

export default {Salary: SalaryScreen, PaySlip: PaySlipScreen};
