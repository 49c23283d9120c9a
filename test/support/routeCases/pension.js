import {enterCareer, papers, RETIRING, submitPapers} from '../pension.js';
import {ANY, EVERYONE, OWNER, RECORD_READERS} from './reach.js';

const AUTHORITY = {pensionAuthority: ANY};
const AUTHORITY_FOR_OTHERS = {pensionAuthority: ['same', 'other']};

const nearRetirement = (allow, request) => ({
  allow,
  request,
  subjectFields: RETIRING,
});

/** For a route about the caller's own pension, whoever the subject is. */
const asRetiring = request => ({
  allow: EVERYONE,
  subjectFields: RETIRING,
  async request(cast) {
    const {world, caller, subject} = cast;
    const retiring =
      caller === subject
        ? caller
        : await world.admin.patch(`/admin/employees/${caller.id}`, {
            retirementDate: '2027-06-30',
            reason: 'Voluntary retirement',
          });
    return request?.(world, retiring);
  },
});

/** A route that reads the subject's submitted case, at the address that `urlOf(id)` gives. */
export const onPensionCase = (urlOf, allow = {...OWNER, ...AUTHORITY}, body) =>
  nearRetirement(allow, async ({world, subject}) => {
    await enterCareer(world, subject);
    return {url: urlOf((await submitPapers(subject)).id), body};
  });

export default {
  'GET /pension/summary': asRetiring(),
  'GET /employees/:id/pension/summary': nearRetirement(
    {...RECORD_READERS, ...AUTHORITY},
    ({subject}) => ({url: `/employees/${subject.id}/pension/summary`}),
  ),
  'POST /pension/gaps-request': asRetiring(),
  'GET /pension-cases': {allow: EVERYONE},
  'POST /pension-cases': asRetiring(async (world, caller) => {
    await enterCareer(world, caller);
    return {body: papers({family: [], commutePercent: 40})};
  }),
  'GET /pension-cases/:id': onPensionCase(id => `/pension-cases/${id}`),
  'POST /pension-cases/:id/decision': onPensionCase(
    id => `/pension-cases/${id}/decision`,
    AUTHORITY_FOR_OTHERS,
    {decision: 'approve', remark: 'Seen'},
  ),
  'GET /pension-queue': {allow: AUTHORITY},
  'GET /pension-queue/retiring': {allow: AUTHORITY},
  'POST /employees/:id/pension/reminders': nearRetirement(
    AUTHORITY_FOR_OTHERS,
    ({subject}) => ({url: `/employees/${subject.id}/pension/reminders`}),
  ),
};
