import {givingBackCard, leaveCard} from './cards';
import GivingBackDetails from './GivingBackDetails';
import GivingBackLinks from './GivingBackLinks';
import LeaveDetails from './LeaveDetails';
import MedicalField from './MedicalField';

const givingBack = {card: givingBackCard, Details: GivingBackDetails};

export default {
  leave: {
    card: leaveCard,
    Details: LeaveDetails,
    Actions: GivingBackLinks,
    SanctionFields: MedicalField,
    formScreen: 'ApplyLeave',
  },
  joiningReport: {...givingBack, formScreen: 'JoiningReport'},
  leaveWithdrawal: {...givingBack, formScreen: 'LeaveWithdrawal'},
};
