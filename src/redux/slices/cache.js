import {createSlice, original, weakMapMemoize} from '@reduxjs/toolkit';
import {signedIn, signedOut} from './session';

const MOST_ENTRIES = 100;
export const MOST_PAGES = 20;
const MOST_CHARACTERS = 2_000_000;

export const cacheKeyOf = ({url, params = {}}) =>
  `${url} ${JSON.stringify(params, Object.keys(params).sort())}`;

// Every screen counts on Home's read.
export const HOME_KEY = cacheKeyOf({url: '/me'});

// Memoized, so that a list's next page costs no more than its first.
const countCharacters = weakMapMemoize(part => JSON.stringify(part).length);

const byKey = entries =>
  Object.fromEntries(entries.map(entry => [entry.key, entry]));

/** Home, then the most recently read entries that fit. */
function withinLimits({[HOME_KEY]: home, ...others}) {
  const kept = home ? [home] : [];
  let room = MOST_CHARACTERS - (home?.size ?? 0);
  for (const entry of Object.values(others).sort((a, b) => b.asOf - a.asOf)) {
    if (kept.length < MOST_ENTRIES && entry.size <= room) {
      kept.push(entry);
      room -= entry.size;
    }
  }
  return byKey(kept);
}

/** The reads that stay readable offline, by key: {key, ownerId, data, asOf, size}. A list's data is {pages}. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: {},
  reducers: {
    readKept(state, {payload: {key, ownerId, asOf, data: read}}) {
      const data = read.pages ? {pages: read.pages.slice(0, MOST_PAGES)} : read;
      const size = (data.pages ?? [data]).reduce(
        (sum, part) => sum + countCharacters(part),
        0,
      );
      return withinLimits({
        ...original(state),
        [key]: {key, ownerId, asOf, data, size},
      });
    },
    readRefused(state, {payload: key}) {
      if (key !== HOME_KEY) {
        delete state[key];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => ({}))
      .addCase(signedIn, (state, {payload}) =>
        byKey(
          Object.values(original(state)).filter(
            ({ownerId}) => ownerId === payload.employeeId,
          ),
        ),
      ),
});

export const {readKept, readRefused} = cacheSlice.actions;

export function selectKept({cache, session}, key) {
  const entry = cache[key];
  return entry?.ownerId === session.employeeId ? entry : undefined;
}
