import {Refusal} from '@sevabahi/rules/Refusal.js';
import {fillText} from '@sevabahi/rules/texts/fillText.js';
import {NOTICES} from '@sevabahi/rules/texts/index.js';
import {listQuery, readPage} from '../../db/paging.js';
import {columns, sql} from '../../db/sql.js';
import {SIGNED_IN} from '../../http/access.js';

const NOTIFICATION = columns([
  'id',
  'seq',
  'userId',
  'textKey',
  'textValues',
  'targetType',
  'targetId',
  'read',
  'createdAt',
]);

const withTitle = notification => ({
  ...notification,
  title: fillText(NOTICES[notification.textKey], notification.textValues),
});

export default [
  {
    route: 'GET /notifications',
    access: SIGNED_IN,
    background: true,
    query: listQuery(),
    async handle({db, actor}, {query}) {
      const select = sql`select ${NOTIFICATION} from notifications where user_id = ${actor.id}`;
      const {items, next} = await readPage(db, select, {
        ...query,
        by: ['seq'],
        descending: true,
      });
      return {items: items.map(withTitle), next};
    },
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
    handle: async ({db, actor}) => ({
      marked: await db.run(
        sql`update notifications set read = true where user_id = ${actor.id} and not read`,
      ),
    }),
  },
];
