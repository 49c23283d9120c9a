import {leaveCard} from './cards';
import LeaveDetails from './LeaveDetails';

export default {
  leave: {card: leaveCard, Details: LeaveDetails, formScreen: 'ApplyLeave'},
};
