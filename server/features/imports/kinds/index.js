import employees from './employees.js';
import events from './events.js';
import leaveBalances from './leaveBalances.js';
import loans from './loans.js';
import offices from './offices.js';
import paySlips from './paySlips.js';
import posts from './posts.js';
import standingItems from './standingItems.js';

/**
 * What each kind of file supplies to the one pipeline, in the order of use:
 *
 *   columns                             by name (reader/columns.js)
 *   usesOtherColumn?(title, file)       whether it reads a column that is not among them
 *   mostRows?                           when fewer than the usual limit
 *   load?(context, header)              what rows refer to; it becomes part of `file`
 *   begin?(context)                     runs first in the transaction
 *   arrange?(rows, file)                reorders the rows, which then come all at once
 *   shape(given, file, cells)           the record that a row stands for, or throws a RowProblem
 *   link?(context, records)             adds what is looked up for many records at once
 *   locksEmployees?                     true when saving depends on what their registers hold
 *   keyOf(record)                       the natural key
 *   findPresent(context, records)       those on record that may share a key with these
 *   differsAt?(record, present, given)  the column at which two with one key disagree
 *   admit?(context, records)            gives a last check, for each new record in turn
 *   save(context, records, batchId)     a preview does this too, and rolls it back,
 *   rehearse?(context, records)         unless there is this to do in its place
 *   entity?                             under which each new record is audited
 *   afterSaving?(context)
 */
export const KINDS = {
  offices,
  posts,
  employees,
  leaveBalances,
  events,
  loans,
  standingItems,
  paySlips,
};
