import AttentionScreen from './AttentionScreen';
import EmployeeFormScreen from './EmployeeFormScreen';
import EmployeeScreen from './EmployeeScreen';
import OfficeFormScreen from './OfficeFormScreen';
import OfficeScreen from './OfficeScreen';
import RecordsScreen from './RecordsScreen';

export default {
  Records: RecordsScreen,
  Employee: EmployeeScreen,
  EmployeeForm: EmployeeFormScreen,
  Office: OfficeScreen,
  OfficeForm: OfficeFormScreen,
  Attention: AttentionScreen,
};
