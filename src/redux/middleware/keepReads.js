import {isAnyOf} from '@reduxjs/toolkit';
import {reads} from '../api/reads';
import {cacheKeyOf, readKept, readRefused, selectKept} from '../slices/cache';
import {changesSession} from '../slices/session';

const {record, list} = reads.endpoints;
const isRead = isAnyOf(record.matchFulfilled, list.matchFulfilled);
const isFailedRead = isAnyOf(record.matchRejected, list.matchRejected);

/** Copies reads marked `keep` into the offline cache, and forgets the rest when the session changes. */
export const keepReads =
  ({dispatch, getState}) =>
  next =>
  action => {
    const result = next(action);
    const request = action.meta?.arg?.originalArgs;
    if (isRead(action) && request.keep) {
      const key = cacheKeyOf(request);
      // A next page leaves the earlier ones as old as they were, so their rows are not rewritten.
      const previousEntry =
        action.meta.arg.direction && selectKept(getState(), key);
      dispatch(
        readKept({
          key,
          ownerId: getState().session.employeeId,
          data: action.payload,
          asOf: previousEntry?.asOf ?? action.meta.fulfilledTimeStamp,
        }),
      );
    } else if (isFailedRead(action) && action.payload?.refused) {
      dispatch(readRefused(cacheKeyOf(request)));
    } else if (changesSession(action)) {
      dispatch(reads.util.resetApiState());
    }
    return result;
  };
