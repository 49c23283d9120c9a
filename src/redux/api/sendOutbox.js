import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {isUnreachable} from '../../services/httpClient';
import {recordsChanged, selectReachable} from '../slices/connection';
import {
  itemRefused,
  itemRemoved,
  itemSetBack,
  selectWaitingItems,
} from '../slices/outbox';
import {writeOutbox} from '../storage/outboxRows';
import {oneAtATime} from './oneAtATime';
import {sendItem} from './sendItem';

// After this many failures while the server was otherwise answering, the fault is taken to be the item's.
const TRIES_IN_TURN = 3;
const LONGEST_REST_MS = 15 * MINUTE_MS;

const isStuck = ({setback}) => setback?.tries >= TRIES_IN_TURN;

const hasRested = ({setback: {tries, at}}) =>
  Math.abs(Date.now() - at) >=
  Math.min(MINUTE_MS * 2 ** (tries - TRIES_IN_TURN), LONGEST_REST_MS);

/** Items go in the order that they were submitted, but a stuck one goes last, and ever less often. */
const queueOf = (items, stuckToo) => [
  ...items.filter(item => !isStuck(item)),
  ...items.filter(item => isStuck(item) && (stuckToo || hasRested(item))),
];

/**
 * Tries each of the signed-in employee's waiting items once, and gives how many arrived.
 * Unless the user `asked`, this does not keep the session alive. `stuckToo` cuts a stuck item's rest short.
 */
export const sendOutbox = oneAtATime(
  async (dispatch, getState, {asked, stuckToo} = {}) => {
    const failed = new Set();
    let arrived = 0;
    for (;;) {
      // An item is stored as waiting before it can reach the server.
      await dispatch(writeOutbox());
      const item = queueOf(selectWaitingItems(getState()), stuckToo).find(
        ({id}) => !failed.has(id),
      );
      if (!item) {
        return arrived;
      }
      const {id} = item;
      const wasReachable = selectReachable(getState());
      const failure = await dispatch(sendItem(item, {background: !asked}));
      if (!failure || failure.refused) {
        dispatch(
          failure ? itemRefused({id, refusal: failure}) : itemRemoved(id),
        );
        dispatch(recordsChanged());
        arrived += failure ? 0 : 1;
      } else if (failure.code !== 'session_expired') {
        // It may have arrived. Its id makes sending it again harmless.
        failed.add(id);
        if (wasReachable || !isUnreachable(failure)) {
          dispatch(itemSetBack({id, failure, at: Date.now()}));
        }
        if (isUnreachable(failure)) {
          return arrived;
        }
      }
    }
  },
);
