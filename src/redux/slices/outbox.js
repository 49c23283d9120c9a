import {createSelector, createSlice} from '@reduxjs/toolkit';

/**
 * Forms not yet on the server, for every employee who has used this phone. An item is
 * {id, ownerId, form, params, url, values, savedAt, status, body?, refusal?}; its status
 * is `draft` while it can be edited and `waiting` once it was submitted.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {version: 1, items: [], files: {}},
  reducers: {
    fileStaged(state, {payload: file}) {
      state.files[file.id] = file;
    },
    itemSaved(state, {payload: item}) {
      state.items = [...state.items.filter(({id}) => id !== item.id), item];
    },
    itemRefused(state, {payload: {id, refusal}}) {
      const item = state.items.find(other => other.id === id);
      if (item) {
        Object.assign(item, {status: 'draft', refusal});
      }
    },
    itemRemoved(state, {payload: id}) {
      state.items = state.items.filter(item => item.id !== id);
    },
  },
});

export const {fileStaged, itemSaved, itemRefused, itemRemoved} =
  outboxSlice.actions;

export const selectOwnItems = createSelector(
  [state => state.outbox.items, state => state.session.employeeId],
  (items, employeeId) => items.filter(item => item.ownerId === employeeId),
);

export const selectWaitingItems = createSelector(selectOwnItems, items =>
  items.filter(item => item.status === 'waiting'),
);

export const selectOwnItem = (state, id) =>
  selectOwnItems(state).find(item => item.id === id);
