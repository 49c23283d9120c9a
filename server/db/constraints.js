import {Refusal} from '@sevabahi/rules/Refusal.js';

/**
 * For `.catch()`. A constraint that a user can run into is named after its
 * refusal code; `fields` says at which field of the form each one shows.
 */
export const refuseAt = fields => error => {
  const field = fields[error.constraint];
  throw field ? new Refusal(error.constraint, {field}) : error;
};
