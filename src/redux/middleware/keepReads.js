import {isAnyOf} from '@reduxjs/toolkit';
import {reads} from '../api/reads';
import {cacheKeyOf, readKept, readRefused} from '../slices/cache';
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
      dispatch(
        readKept({
          key: cacheKeyOf(request),
          ownerId: getState().session.employeeId,
          data: action.payload,
          asOf: action.meta.fulfilledTimeStamp,
        }),
      );
    } else if (isFailedRead(action) && action.payload?.refused) {
      dispatch(readRefused(cacheKeyOf(request)));
    } else if (changesSession(action)) {
      dispatch(reads.util.resetApiState());
    }
    return result;
  };
