import {dropCompleteRecords, dropHeadedOffices} from './attention.js';

export default {
  warnOldMobile: {run: ({sms}, message) => sms.send(message)},
  dropCompleteRecords: {schedule: '*/10 * * * *', run: dropCompleteRecords},
  dropHeadedOffices: {schedule: '*/10 * * * *', run: dropHeadedOffices},
};
