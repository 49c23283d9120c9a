import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {rememberEnhancer, rememberReducer} from 'redux-remember';
import {createHttpClient} from '../../services/httpClient';
import {reads} from '../api/reads';
import {keepReads} from '../middleware/keepReads';
import {cacheSlice} from '../slices/cache';
import {connectionSlice} from '../slices/connection';
import {outboxSlice} from '../slices/outbox';
import {sessionExpired, sessionSlice} from '../slices/session';
import {settingsSlice} from '../slices/settings';
import {CACHE_PREFIX} from '../storage/cacheRows';
import {keepOnDisk, storageRestored} from '../storage/keepOnDisk';
import {OUTBOX_PREFIX} from '../storage/outboxRows';
import {createRowTable} from '../storage/rowTable';

// Small enough to be saved whole. The outbox and the cache are saved row by row.
const SAVED_SLICES = ['session', 'settings'];

const PERSIST_OPTIONS = {
  prefix: 'sevabahi.',
  // Any positive value replaces the default throttle, which delays a write by
  // up to 100 ms, plus the interval by which the phone's clock is set back.
  persistDebounce: 1,
};

const reducer = combineSlices(
  sessionSlice,
  settingsSlice,
  cacheSlice,
  outboxSlice,
  connectionSlice,
  reads,
  {
    restored: (state = false, action) => state || storageRestored.match(action),
  },
);

export function createStore(services) {
  const http = createHttpClient({
    serverUrl: services.serverUrl,
    getToken: () => store.getState().session.token,
    onSessionEnded: () => store.dispatch(sessionExpired()),
  });
  const extraArgument = {
    http,
    services,
    runs: new Map(),
    outboxRows: createRowTable(services.storage, OUTBOX_PREFIX),
    cacheRows: createRowTable(services.storage, CACHE_PREFIX),
  };
  const store = configureStore({
    reducer: rememberReducer(reducer),
    middleware: defaults =>
      defaults({thunk: {extraArgument}}).concat(
        reads.middleware,
        keepReads,
        keepOnDisk(services.files),
      ),
    // First, so that its actions pass through the middleware.
    enhancers: defaults =>
      defaults().prepend(
        rememberEnhancer(services.storage, SAVED_SLICES, PERSIST_OPTIONS),
      ),
  });
  return store;
}
