import {createApi} from '@reduxjs/toolkit/query/react';
import {callServer} from './callServer';

/** Every screen's data is one record or one paged list, named by {url, params}. */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery: (request, {dispatch}) => dispatch(callServer(request)),
  keepUnusedDataFor: 600,
  endpoints: build => ({
    record: build.query({query: ({url, params}) => ({url, params})}),
    list: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.next,
      },
      query: ({queryArg: {url, params}, pageParam}) => ({
        url,
        params: {...params, after: pageParam || undefined},
      }),
    }),
  }),
});
