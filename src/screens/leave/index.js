import ApplyLeaveScreen from './ApplyLeaveScreen';
import GivingBackScreen from './GivingBackScreen';
import LeaveEntryScreen from './LeaveEntryScreen';
import LeaveScreen from './LeaveScreen';
import LeaveTypeFormScreen from './LeaveTypeFormScreen';
import LeaveTypesScreen from './LeaveTypesScreen';

export default {
  Leave: LeaveScreen,
  LeaveAccount: LeaveScreen,
  ApplyLeave: ApplyLeaveScreen,
  JoiningReport: GivingBackScreen,
  LeaveWithdrawal: GivingBackScreen,
  LeaveEntry: LeaveEntryScreen,
  LeaveTypes: LeaveTypesScreen,
  LeaveTypeForm: LeaveTypeFormScreen,
};
