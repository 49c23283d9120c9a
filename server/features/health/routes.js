import {sql} from '../../db/sql.js';
import {ANYONE} from '../../http/access.js';

export default [
  {
    route: 'GET /health',
    access: ANYONE,
    handle: ({db}) => db.one(sql`select 'ok' as status`),
  },
];
