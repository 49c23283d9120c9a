import {createSelector, createSlice} from '@reduxjs/toolkit';

/** Those of an item's attachments that are on this phone. The rest are already on the server. */
export const stagedFilesOf = (item, files) =>
  (item.values?.attachmentIds ?? []).flatMap(id => files[id] ?? []);

// An item can be discarded while the server's answer to it is on its way.
const changeItem =
  change =>
  (state, {payload}) => {
    const item = state.items.find(({id}) => id === payload.id);
    if (item) {
      Object.assign(item, change(payload, item));
    }
  };

const AS_DRAFT = {status: 'draft', body: undefined, setback: undefined};

/**
 * Forms not yet on the server, for every employee who has used this phone. An item is
 * {id, ownerId, form, params, url, values, savedAt, status}. While it can be edited it is
 * a `draft`, with the server's `refusal` if there was one. Once submitted it is `waiting`,
 * with the `body` to send and its latest `setback`. `files` describes staged attachments by id.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {items: [], files: {}, readFailed: false, writeFailed: false},
  reducers: {
    fileStaged(state, {payload: file}) {
      state.files[file.id] = file;
    },
    itemSaved(state, {payload: item}) {
      state.items = [...state.items.filter(({id}) => id !== item.id), item];
    },
    itemRefused: changeItem(({refusal}) => ({...AS_DRAFT, refusal})),
    itemTakenBack: changeItem(() => AS_DRAFT),
    itemSetBack: changeItem(({failure, at}, {setback}) => ({
      setback: {failure, at, tries: (setback?.tries ?? 0) + 1},
    })),
    itemRemoved(state, {payload: id}) {
      const item = state.items.find(other => other.id === id);
      for (const file of item ? stagedFilesOf(item, state.files) : []) {
        delete state.files[file.id];
      }
      state.items = state.items.filter(other => other.id !== id);
    },
    outboxRead(state, {payload: {rows, complete}}) {
      for (const {item, files} of rows) {
        if (!state.items.some(({id}) => id === item.id)) {
          state.items.push(item);
        }
        files.forEach(file => (state.files[file.id] = file));
      }
      state.items.sort((a, b) => a.savedAt - b.savedAt);
      state.readFailed = !complete;
    },
    outboxWritten(state, {payload: written}) {
      state.writeFailed = !written;
    },
  },
});

export const {
  fileStaged,
  itemSaved,
  itemRefused,
  itemTakenBack,
  itemSetBack,
  itemRemoved,
  outboxRead,
  outboxWritten,
} = outboxSlice.actions;

export const selectOwnItems = createSelector(
  [state => state.outbox.items, state => state.session.employeeId],
  (items, employeeId) => items.filter(item => item.ownerId === employeeId),
);

export const selectWaitingItems = createSelector(selectOwnItems, items =>
  items.filter(item => item.status === 'waiting'),
);

export const selectOwnItem = (state, id) =>
  selectOwnItems(state).find(item => item.id === id);
