import ApplyLeaveScreen from './ApplyLeaveScreen';
import LeaveEntryScreen from './LeaveEntryScreen';
import LeaveScreen from './LeaveScreen';

export default {
  Leave: LeaveScreen,
  LeaveAccount: LeaveScreen,
  ApplyLeave: ApplyLeaveScreen,
  LeaveEntry: LeaveEntryScreen,
};
