import AbsencesScreen from './AbsencesScreen';
import ChargeChangeScreen from './charges/ChargeChangeScreen';
import ChargeFormScreen from './charges/ChargeFormScreen';
import ChargesScreen from './charges/ChargesScreen';
import InboxScreen from './InboxScreen';

export default {
  Absences: AbsencesScreen,
  ChargeChange: ChargeChangeScreen,
  ChargeForm: ChargeFormScreen,
  Charges: ChargesScreen,
  Inbox: InboxScreen,
};
