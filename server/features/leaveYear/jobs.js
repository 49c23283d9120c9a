import {settleEveryone} from './settle.js';

export default {
  // Often, because midnight depends on the time zone. With nobody due, a run is one index lookup.
  settleLeaveYear: {
    schedule: '*/5 * * * *',
    // On two connections, so that one batch is worked out while another is written.
    run: context =>
      Promise.all([settleEveryone(context), settleEveryone(context)]),
  },
};
