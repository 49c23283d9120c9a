import {createSlice} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // Anything read before `changedAt` is stale, and is read again when it is next on screen.
  // `sending` is the outbox item on its way, as {id, upload?: {place, count, share}}.
  // `failedRefreshes` counts the reads on screen that show old data because reading them again failed.
  initialState: {
    reachable: true,
    changedAt: 0,
    sending: null,
    failedRefreshes: 0,
  },
  reducers: {
    failedRefreshCounted(state, {payload: change}) {
      state.failedRefreshes += change;
    },
    sendingChanged(state, {payload}) {
      state.sending = payload;
    },
    reachabilityLearned(state, {payload}) {
      state.reachable = payload;
    },
    recordsChanged: {
      prepare: () => ({payload: Date.now()}),
      reducer(state, {payload}) {
        state.changedAt = payload;
      },
    },
  },
});

export const {
  failedRefreshCounted,
  reachabilityLearned,
  recordsChanged,
  sendingChanged,
} = connectionSlice.actions;
export const selectReachable = state => state.connection.reachable;
