import {ROLES} from '@sevabahi/rules/employees.js';

/** A route's `access` is one of these, or a list of roles. */
export const ANYONE = 'anyone';
export const SIGNED_IN = ROLES;
