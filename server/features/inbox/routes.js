import {choice} from '@sevabahi/rules/forms/fields.js';
import {listQuery} from '../../db/paging.js';
import {KINDS} from '../applications/kinds.js';
import {fromOwnStaff, listPending, referredUp} from './queries.js';

const pendingList = (route, scope) => ({
  route,
  access: ['officer'],
  query: listQuery({kind: choice(Object.keys(KINDS))}),
  handle: (context, {query}) => listPending(context, scope(context), query),
});

export default [
  pendingList('GET /inbox', fromOwnStaff),
  pendingList('GET /inbox/referred', referredUp),
];
