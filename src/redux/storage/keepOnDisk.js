import {createAction} from '@reduxjs/toolkit';
import {REMEMBER_REHYDRATED} from 'redux-remember';
import {itemRemoved} from '../slices/outbox';
import {changesSession} from '../slices/session';
import {readCache, writeCache} from './cacheRows';
import {readOutbox, writeOutbox} from './outboxRows';

export const storageRestored = createAction('storage/restored');

// A file that cannot be cleared away now is tried again at the next start or sign-in.
const tidily = work => work.catch(() => {});

const discardUnused = (files, ids, {outbox}) =>
  Promise.all(ids.filter(id => !outbox.files[id]).map(files.discard));

const restore =
  () =>
  async (dispatch, getState, {services: {files}}) => {
    const [stagedIds = []] = await Promise.all([
      tidily(files.stagedIds()),
      dispatch(readOutbox()),
      dispatch(readCache()),
    ]);
    // An item that could not be read may own any of the files.
    if (!getState().outbox.readFailed) {
      tidily(discardUnused(files, stagedIds, getState()));
    }
    dispatch(storageRestored());
  };

/** Reads the outbox and the cache at start, writes each change to them, and clears away files that are done with. */
export const keepOnDisk =
  files =>
  ({dispatch, getState}) =>
  next =>
  action => {
    const before = getState();
    const result = next(action);
    const {outbox, cache} = getState();
    if (outbox.items !== before.outbox.items) {
      const written = dispatch(writeOutbox());
      if (itemRemoved.match(action)) {
        const ids = Object.keys(before.outbox.files);
        tidily(written.then(() => discardUnused(files, ids, getState())));
      }
    }
    if (cache !== before.cache) {
      dispatch(writeCache());
    }
    if (changesSession(action)) {
      tidily(files.clearDownloads());
    } else if (action.type === REMEMBER_REHYDRATED) {
      dispatch(restore());
    }
    return result;
  };
