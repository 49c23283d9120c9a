import {createApi} from '@reduxjs/toolkit/query/react';
import {cacheKeyOf} from '../slices/cache';
import {callServer} from './callServer';

// Enough rows for a fling to outlast the 3 s that the next page takes on slow 3G.
const FIRST_PAGE_SIZE = 64;
// Someone who scrolls on is better served by fewer round trips.
const NEXT_PAGE_SIZE = 100;

/** Every screen's data is one record or one paged list, named by {url, params}. */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery: (request, {dispatch}) => dispatch(callServer(request)),
  // Reading it again in the `background` does not make it another read.
  serializeQueryArgs: ({endpointName, queryArgs}) =>
    `${endpointName} ${cacheKeyOf(queryArgs)} ${queryArgs.keep}`,
  keepUnusedDataFor: 600,
  endpoints: build => ({
    record: build.query({
      query: ({url, params, background}) => ({url, params, background}),
    }),
    list: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.next,
      },
      query: ({queryArg: {url, params, background}, pageParam}) => ({
        url,
        params: pageParam
          ? {limit: NEXT_PAGE_SIZE, ...params, after: pageParam}
          : {limit: FIRST_PAGE_SIZE, ...params},
        background,
      }),
    }),
  }),
});
