import {dropCompleteRecords} from './attention.js';

export default {
  warnOldMobile: {run: ({sms}, message) => sms.send(message)},
  dropCompleteRecords: {schedule: '*/10 * * * *', run: dropCompleteRecords},
};
