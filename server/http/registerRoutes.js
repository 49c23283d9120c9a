import {presentJsonPage} from '../db/paging.js';
import {SESSION_ACTOR} from '../features/accounts/sessions.js';
import {findEmployeeInReach} from '../registers/employees.js';
import {SIGNED_IN} from './access.js';

/**
 * A register is read at two addresses: `path` for the caller's own, and
 * `/employees/:id` + `path` for anyone whose records the caller may see.
 */
export const registerRoutes = (path, {read, ...route}) => [
  {
    ...route,
    route: `GET ${path}`,
    access: SIGNED_IN,
    handle: (context, {query}) => read(context, context.actor, query),
  },
  {
    ...route,
    route: `GET /employees/:id${path}`,
    access: SIGNED_IN,
    handle: async (context, {params, query}) =>
      read(context, await findEmployeeInReach(context, params.id), query),
  },
];

/** Like `registerRoutes`, for a list that `select(employeeId, query)` gives as a `selectJsonPage`. */
export function createJsonPageRoutes(path, {select, ...route}) {
  const [ownRoute, othersRoute] = registerRoutes(path, {
    ...route,
    read: async ({db, prefetched}, employee, query) =>
      presentJsonPage(prefetched ?? (await db.one(select(employee.id, query)))),
  });
  const prefetch = (_, {query}) => select(SESSION_ACTOR.id, query);
  return [{...ownRoute, prefetch}, othersRoute];
}
