import {addDays} from '@sevabahi/rules/dates.js';
import {applyLeave, decide, leaveFields} from '../leave.js';
import {
  ADMINS,
  ADMINS_FOR_OTHERS,
  DECIDING_OFFICER,
  EVERYONE,
  OWNER,
  RECORD_READERS,
} from './reach.js';

let daysUsed = 0;
const freshLeave = () =>
  leaveFields(addDays('2027-02-01', daysUsed++), undefined, {leaveCode: 'EOL'});

export const submittedLeave = ({subject}) =>
  subject.post('/leave-applications', freshLeave());

export const decidedLeave = async (cast, decision) =>
  decide(cast.subjectsOfficer, await submittedLeave(cast), decision);

/** The two routes of one register. */
export const registerCases = (path, query = '') => ({
  [`GET ${path}`]: {allow: EVERYONE, request: () => ({url: path + query})},
  [`GET /employees/:id${path}`]: {
    allow: RECORD_READERS,
    request: ({subject}) => ({url: `/employees/${subject.id}${path}${query}`}),
  },
});

const onSubmitted = (allow, suffix, body) => ({
  allow,
  request: async cast => ({
    url: `/applications/${(await submittedLeave(cast)).id}${suffix}`,
    body,
  }),
});

const givingBack = fields => ({
  allow: OWNER,
  async request({subject, subjectsOfficer}) {
    const leave = await applyLeave(subject, '2027-01-11', '2027-01-15', {
      leaveCode: 'EOL',
    });
    await decide(subjectsOfficer, leave, 'sanction');
    return {
      body: {leaveApplicationId: leave.id, reason: 'Plans changed', ...fields},
    };
  },
});

let typesAdded = 0;
const freshType = () => ({
  code: `T${++typesAdded}`,
  name: `Special leave ${typesAdded}`,
});

export default {
  ...registerCases('/leave/standing'),
  ...registerCases('/leave/ledger'),
  ...registerCases('/leave-applications'),
  'POST /leave-applications': {
    allow: EVERYONE,
    request: () => ({body: freshLeave()}),
  },
  'GET /applications/:id': onSubmitted(RECORD_READERS, ''),
  'POST /applications/:id/cancel': onSubmitted(OWNER, '/cancel'),
  'POST /applications/:id/decision': onSubmitted(
    DECIDING_OFFICER,
    '/decision',
    {decision: 'sanction'},
  ),
  'POST /applications/:id/resubmit': {
    allow: OWNER,
    request: async cast => ({
      url: `/applications/${(await decidedLeave(cast, 'return')).id}/resubmit`,
      body: freshLeave(),
    }),
  },
  'POST /joining-reports': givingBack({rejoinedOn: '2027-01-13'}),
  'POST /leave-withdrawals': givingBack(),
  'GET /admin/leave-types': {allow: ADMINS},
  'POST /admin/leave-types': {
    allow: ADMINS,
    request: () => ({body: freshType()}),
  },
  'PATCH /admin/leave-types/:code': {
    allow: ADMINS,
    request: async ({world}) => ({
      url: `/admin/leave-types/${(await world.admin.post('/admin/leave-types', freshType())).code}`,
      body: {annualCredit: 12, reason: 'State rules'},
    }),
  },
  'POST /admin/employees/:id/leave-entries': {
    allow: ADMINS_FOR_OTHERS,
    request: ({subject}) => ({
      url: `/admin/employees/${subject.id}/leave-entries`,
      body: {
        leaveCode: 'EL',
        date: '2027-01-07',
        change: 1,
        reason: 'Miscounted',
      },
    }),
  },
};
