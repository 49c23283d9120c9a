import {settleEveryone} from './settle.js';

export default {
  // Often, because midnight depends on the time zone. With nobody due, a run is one index lookup.
  settleLeaveYear: {schedule: '*/5 * * * *', run: settleEveryone},
};
