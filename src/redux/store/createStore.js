import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {
  REMEMBER_REHYDRATED,
  rememberEnhancer,
  rememberReducer,
} from 'redux-remember';
import {createHttpClient} from '../../services/httpClient';
import {reads} from '../api/reads';
import {keepReads} from '../middleware/keepReads';
import {cacheSlice} from '../slices/cache';
import {connectionSlice} from '../slices/connection';
import {outboxSlice} from '../slices/outbox';
import {sessionExpired, sessionSlice} from '../slices/session';
import {settingsSlice} from '../slices/settings';

const SAVED_SLICES = ['session', 'settings', 'cache', 'outbox'];

const reducer = combineSlices(
  sessionSlice,
  settingsSlice,
  cacheSlice,
  outboxSlice,
  connectionSlice,
  reads,
  {
    restored: (state = false, action) =>
      state || action.type === REMEMBER_REHYDRATED,
  },
);

export function createStore(services) {
  const http = createHttpClient({
    serverUrl: services.serverUrl,
    getToken: () => store.getState().session.token,
    onSessionEnded: () => store.dispatch(sessionExpired()),
  });
  const store = configureStore({
    reducer: rememberReducer(reducer),
    middleware: defaults =>
      defaults({thunk: {extraArgument: {http, services}}}).concat(
        reads.middleware,
        keepReads,
      ),
    enhancers: defaults =>
      defaults().concat(
        rememberEnhancer(services.storage, SAVED_SLICES, {prefix: 'sevabahi.'}),
      ),
  });
  return store;
}
