import {withCorrection} from '@sevabahi/rules/corrections.js';
import {checkEventDates} from '@sevabahi/rules/orders.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {POSTING_TYPES} from '@sevabahi/rules/serviceBook.js';
import {transactional} from '../../db/database.js';
import {
  keepAnAdministrator,
  lockOtherEmployee,
} from '../../registers/employees.js';
import {
  findServiceEvent,
  rewriteServiceEvent,
} from '../../registers/serviceBook.js';
import {changeBook} from './effects.js';
import {notifyOfEvent} from './orders.js';
import {takePost, withPlaceNames} from './postings.js';

const placeOf = ({details}) => [details.officeId, details.postId].join();

const postingOf = ({type, effectiveDate, details}) =>
  POSTING_TYPES.includes(type) &&
  [details.postId, effectiveDate, details.toDate].join();

/** Corrects or strikes out an event, and puts the employee right again. */
export const correctEvent = transactional(async (context, id, input) => {
  const found = await findServiceEvent(context, id);
  if (!found) {
    throw new Refusal('not_found');
  }
  const employee = await lockOtherEmployee(context, found.employeeId);
  // It may have been corrected while we waited for the lock.
  const earlier = await findServiceEvent(context, id);
  const changed = withCorrection(earlier, input);
  if (!changed.struckOut) {
    checkEventDates(changed, employee);
  }
  if (placeOf(changed) !== placeOf(earlier)) {
    changed.details = await withPlaceNames(context, changed.details);
  }
  // A clash that a paper book already held does not stop its other details being mended.
  const posting = postingOf(changed);
  const postId =
    posting && posting !== postingOf(earlier) && changed.details.postId;
  const {event, changes} = await changeBook(context, employee, () =>
    takePost(context, {postId, relievesHolder: input.relievesHolder}, () =>
      rewriteServiceEvent(context, earlier, changed, input.reason),
    ),
  );
  if (changes.status) {
    await keepAnAdministrator(context, employee);
  }
  await notifyOfEvent(
    context,
    event.struckOut ? 'event_struck_out' : 'event_corrected',
    event,
  );
  return event;
});
