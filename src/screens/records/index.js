import EmployeeFormScreen from './EmployeeFormScreen';
import EmployeeScreen from './EmployeeScreen';
import OfficeFormScreen from './OfficeFormScreen';
import RecordsScreen from './RecordsScreen';

export default {
  Records: RecordsScreen,
  Employee: EmployeeScreen,
  EmployeeForm: EmployeeFormScreen,
  OfficeForm: OfficeFormScreen,
};
