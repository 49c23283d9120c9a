import {actingRole} from '../access.js';

/** Administrators keep everyone's pay and loans but their own. */
export const mayChangePayOf = (actor, employeeId) =>
  actingRole(actor) === 'admin' && actor.id !== employeeId;
