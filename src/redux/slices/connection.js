import {createSlice} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // Anything read before `changedAt` is stale, and is read again when it is next on screen.
  initialState: {reachable: true, changedAt: 0},
  reducers: {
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

export const {reachabilityLearned, recordsChanged} = connectionSlice.actions;
export const selectReachable = state => state.connection.reachable;
