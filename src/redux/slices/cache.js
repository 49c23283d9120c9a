import {createSlice} from '@reduxjs/toolkit';
import {signedIn, signedOut} from './session';

const emptyCache = ownerId => ({ownerId, entries: {}});

/** The reads that stay readable offline, each with the time it was loaded. They belong to one employee. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: emptyCache(null),
  reducers: {
    readKept(state, {payload: {key, data, asOf}}) {
      state.entries[key] = {data, asOf};
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => emptyCache(null))
      .addCase(signedIn, (state, {payload}) =>
        state.ownerId === payload.employeeId
          ? state
          : emptyCache(payload.employeeId),
      ),
});

export const {readKept} = cacheSlice.actions;

export const cacheKeyOf = ({url, params}) =>
  `${url} ${JSON.stringify(params ?? {})}`;

export const selectKept = (state, key) =>
  state.cache.ownerId === state.session.employeeId
    ? state.cache.entries[key]
    : undefined;
