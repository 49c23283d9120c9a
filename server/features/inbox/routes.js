import {isOfficerOf} from '@sevabahi/rules/access.js';
import {
  choice,
  date,
  form,
  id,
  month,
  rule,
  text,
} from '@sevabahi/rules/forms/fields.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {SUBMISSION_KINDS} from '@sevabahi/rules/submissions.js';
import {listQuery, presentJsonPage} from '../../db/paging.js';
import {sql} from '../../db/sql.js';
import {SESSION_ACTOR} from '../accounts/sessions.js';
import {KINDS} from '../applications/kinds.js';
import {countAbsences, listAbsences} from './absences.js';
import {
  fromOwnStaff,
  listDecided,
  referredUp,
  selectPendingPage,
} from './queries.js';

const FILTERS = {
  kind: choice([...Object.keys(KINDS), ...SUBMISSION_KINDS]),
  q: text(),
};

const instant = text().test(
  rule('invalid_value', value => new Date(value).toJSON() === value),
);

/** A read of the officer's own office, or of the `officeId` that they hold in additional charge. */
const atDesk = (route, query, read) => ({
  route,
  access: ['officer'],
  query: query.shape({officeId: id()}),
  handle(context, {query: {officeId, ...asked}}) {
    const office = officeId ?? context.actor.officeId;
    if (!isOfficerOf(context.actor, office)) {
      throw new Refusal('not_found');
    }
    return read(context, office, asked);
  },
});

function selectPendingAtDesk(context, scope, {officeId, ...query}) {
  const sessionContext = Object.assign({}, context, {actor: SESSION_ACTOR});
  const askedOffice = officeId ?? SESSION_ACTOR.officeId;
  // This runs before the caller is admitted, so it must find nothing in an office that they do not run.
  const office = sql`case when ${askedOffice} = any (${SESSION_ACTOR.officerOf}) then ${askedOffice}::uuid end`;
  return selectPendingPage(
    sessionContext,
    scope(sessionContext, office),
    query,
  );
}

const pendingList = (route, scope) => ({
  ...atDesk(route, listQuery({...FILTERS, since: instant}), ({prefetched}) =>
    presentJsonPage(prefetched),
  ),
  prefetch: (context, {query}) => selectPendingAtDesk(context, scope, query),
});

export default [
  pendingList('GET /inbox', fromOwnStaff),
  pendingList('GET /inbox/referred', referredUp),
  atDesk('GET /inbox/decided', listQuery(FILTERS), listDecided),
  atDesk('GET /absences', listQuery({date: date().required()}), listAbsences),
  atDesk(
    'GET /absences/calendar',
    form({month: month().required()}),
    countAbsences,
  ),
];
