import {form, id, text} from '@sevabahi/rules/forms/fields.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {listQuery} from '../../db/paging.js';
import {empty, sql} from '../../db/sql.js';
import {SIGNED_IN} from '../../http/access.js';
import {listNotifications, NOTIFICATION, withTitle} from './queries.js';
import {waitForNotifications} from './wait.js';

export default [
  {
    route: 'GET /notifications',
    access: SIGNED_IN,
    background: true,
    query: listQuery(),
    handle: (context, {query}) => listNotifications(context, query),
  },
  {
    route: 'GET /notifications/wait',
    access: SIGNED_IN,
    background: true,
    query: form({after: text(8000)}),
    // Every open app calls it twice a minute, which would drown the log.
    options: {logLevel: 'error'},
    handle: waitForNotifications,
  },
  {
    route: 'POST /notifications/:id/read',
    access: SIGNED_IN,
    async handle({db, actor}, {params}) {
      const notification = await db.one(sql`
        update notifications set read = true
        where id = ${params.id} and user_id = ${actor.id} returning ${NOTIFICATION}`);
      if (!notification) {
        throw new Refusal('not_found');
      }
      return withTitle(notification);
    },
  },
  {
    route: 'POST /notifications/read',
    access: SIGNED_IN,
    body: form({targetId: id()}),
    handle: async ({db, actor}, {body: {targetId}}) => ({
      marked: await db.run(sql`
        update notifications set read = true
        where user_id = ${actor.id} and not read
          ${targetId ? sql`and target_id = ${targetId}` : empty}`),
    }),
  },
];
