import {isAnyOf} from '@reduxjs/toolkit';
import {reads} from '../api/reads';
import {cacheKeyOf, readKept} from '../slices/cache';
import {sessionExpired, signedIn, signedOut} from '../slices/session';

const {record, list} = reads.endpoints;
const isRead = isAnyOf(record.matchFulfilled, list.matchFulfilled);
const changesSession = isAnyOf(signedIn, signedOut, sessionExpired);

/** Copies reads marked `keep` into the offline cache, and forgets the rest when the session changes. */
export const keepReads =
  ({dispatch}) =>
  next =>
  action => {
    const result = next(action);
    if (isRead(action) && action.meta.arg.originalArgs.keep) {
      const {arg, fulfilledTimeStamp} = action.meta;
      dispatch(
        readKept({
          key: cacheKeyOf(arg.originalArgs),
          data: action.payload,
          asOf: fulfilledTimeStamp,
        }),
      );
    } else if (changesSession(action)) {
      dispatch(reads.util.resetApiState());
    }
    return result;
  };
