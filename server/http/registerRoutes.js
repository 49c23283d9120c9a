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
