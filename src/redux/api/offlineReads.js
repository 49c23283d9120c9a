import {weakMapMemoize} from '@reduxjs/toolkit';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {
  cacheKeyOf,
  HOME_KEY,
  MOST_PAGES,
  readKept,
  selectKept,
} from '../slices/cache';
import {oneAtATime} from './oneAtATime';

const FRESH_MS = HOUR_MS;

const WHOLE_BOOK = {
  url: '/service-events',
  params: {order: 'newest', limit: 100},
  pages: MOST_PAGES,
};

/** What must work offline even if it was never opened. Each is asked for as its screen asks, and a list gives its `pages`. */
const offlineReadsOf = me => [
  {url: '/leave/standing'},
  {url: '/loan-types'},
  WHOLE_BOOK,
  {url: '/payslips', pages: 1},
  {url: '/payslips/years'},
  {url: '/loans', pages: 1},
  ...me.leaveBalances.map(({leaveCode}) => ({
    url: '/leave/ledger',
    params: {leaveCode, order: 'newest'},
    pages: 1,
  })),
  {url: '/leave-applications', pages: 1},
  {url: '/loan-applications', pages: 1},
  {url: '/submissions', pages: 1},
  {url: '/notifications', pages: 1},
  ...me.openApplications.map(({id}) => ({url: `/applications/${id}`})),
  ...me.unreadReplies.map(({id}) => ({url: `/submissions/${id}`})),
  ...(me.pensionEligible
    ? [{url: '/pension/summary'}, {url: '/pension-cases'}]
    : []),
];

// Not through `callServer`: a slow read that nobody is waiting for must not mark the server as out of reach.
const readQuietly =
  ({url, params, pages: most}) =>
  async (dispatch, getState, {http}) => {
    const read = after =>
      http({url, params: {...params, after}, background: true});
    const pages = [await read()];
    while (pages.length < most && pages.at(-1).next) {
      pages.push(await read(pages.at(-1).next));
    }
    return most ? {pages} : pages[0];
  };

/** Brings the offline cache up to date, one call at a time so that the user's own calls come first. */
export const fillCache = oneAtATime(async (dispatch, getState) => {
  const me = selectKept(getState(), HOME_KEY)?.data;
  for (const read of me ? offlineReadsOf(me) : []) {
    const key = cacheKeyOf(read);
    // The phone's clock can be set back as well as forward.
    if (Math.abs(Date.now() - selectKept(getState(), key)?.asOf) < FRESH_MS) {
      continue;
    }
    try {
      const data = await dispatch(readQuietly(read));
      dispatch(readKept({key, ownerId: me.id, data, asOf: Date.now()}));
    } catch ({code}) {
      // Any other failure concerns this read alone. The next run tries it again.
      if (code === 'offline' || code === 'session_expired') {
        return;
      }
    }
  }
});

const viewOf = weakMapMemoize(({data, asOf}, type, order) => {
  const items = data.pages
    .flatMap(page => page.items)
    .filter(event => !type || event.type === type);
  if (order !== 'newest') {
    items.reverse();
  }
  return {asOf, data: {pages: [{items, next: null}]}};
});

/** The cache entry of one's own Service Book, if it holds every page. */
export function selectWholeBook(state) {
  const book = selectKept(state, cacheKeyOf(WHOLE_BOOK));
  return book && !book.data.pages.at(-1).next ? book : undefined;
}

/** Answers any filter and order of one's own Service Book from the whole book, as {data, asOf}. */
export function selectBookView(state, {url, params}) {
  const book = url === WHOLE_BOOK.url && selectWholeBook(state);
  return book ? viewOf(book, params?.type, params?.order) : undefined;
}
