import {id, text, withSenderId} from '@sevabahi/rules/forms/fields.js';
import {
  postEditForm,
  postForm,
  reasonForm,
} from '@sevabahi/rules/forms/records.js';
import {listQuery} from '../../db/paging.js';
import {listEmployees} from '../records/queries.js';
import {createPost, removePost, renamePost} from './posts.js';
import {listPostChoices, listPosts, officeInReach} from './queries.js';

const officeList = (route, list) => ({
  route,
  access: ['officer', 'admin'],
  query: listQuery({officeId: id(), q: text()}),
  handle: (context, {query}) =>
    list(context, {...query, officeId: officeInReach(context, query.officeId)}),
});

export default [
  officeList('GET /incumbency', listPosts),
  officeList('GET /staff', listEmployees),
  {
    route: 'GET /offices/:id/posts',
    access: ['officer', 'admin'],
    query: listQuery({q: text()}),
    handle: (context, {params, query}) =>
      listPostChoices(context, {...query, officeId: params.id}),
  },
  {
    route: 'POST /admin/posts',
    access: ['admin'],
    body: withSenderId(postForm),
    status: 201,
    handle: (context, {body}) => createPost(context, body),
  },
  {
    route: 'PATCH /admin/posts/:id',
    access: ['admin'],
    body: postEditForm,
    handle: (context, {params, body}) => renamePost(context, params.id, body),
  },
  {
    route: 'POST /admin/posts/:id/remove',
    access: ['admin'],
    body: reasonForm,
    handle: (context, {params, body}) => removePost(context, params.id, body),
  },
];
