import {checkApprovedPensions} from './flags.js';
import {sendDueReminders} from './reminders.js';

export default {
  sendPensionReminders: {schedule: '35 4 * * *', run: sendDueReminders},
  // The database also queues this, whenever an approved case's records are written.
  checkApprovedPensions: {schedule: '45 * * * *', run: checkApprovedPensions},
};
