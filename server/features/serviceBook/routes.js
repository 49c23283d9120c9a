import {choice} from '@sevabahi/rules/forms/fields.js';
import {EVENT_TYPES} from '@sevabahi/rules/serviceBook.js';
import {listQuery} from '../../db/paging.js';
import {SIGNED_IN} from '../../http/access.js';
import {createJsonPageRoutes} from '../../http/registerRoutes.js';
import {readServiceEvent, selectEventPage} from './queries.js';

export default [
  ...createJsonPageRoutes('/service-events', {
    query: listQuery({
      type: choice(EVENT_TYPES),
      order: choice(['oldest', 'newest']),
    }),
    select: selectEventPage,
  }),
  {
    route: 'GET /service-events/:id',
    access: SIGNED_IN,
    handle: (context, {params}) => readServiceEvent(context, params.id),
  },
];
