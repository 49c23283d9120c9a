import {retryRelay, sendPendingRelays} from './relays.js';

export default {
  sendPendingRelays: {pollIntervalMs: 500, run: sendPendingRelays},
  relaySms: {
    run: (context, payload) => retryRelay(context, 'relaySms', payload),
  },
  relayMail: {
    run: (context, payload) => retryRelay(context, 'relayMail', payload),
  },
};
