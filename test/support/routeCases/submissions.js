import {sql} from '../../../server/db/sql.js';
import {reply, submissionFields, submit} from '../submissions.js';
import {EVERYONE, OWNER} from './reach.js';

const BOTH_PARTIES = {...OWNER, officer: ['own', 'same']};

const onRequest = (suffix, body) => ({
  allow: BOTH_PARTIES,
  request: async ({subject}) => ({
    url: `/submissions/${(await submit(subject, {kind: 'request'})).id}${suffix}`,
    body,
  }),
});

async function putOfficeAbove({world, subject}) {
  const higher = await world.addOffice();
  await world.addEmployee({role: 'officer', officeId: higher.id});
  await world.db.run(
    sql`update offices set parent_office_id = ${higher.id} where id = ${subject.officeId}`,
  );
}

export default {
  'GET /submissions': {allow: EVERYONE},
  'POST /submissions': {
    allow: EVERYONE,
    request: () => ({body: submissionFields()}),
  },
  'GET /submissions/:id': onRequest(''),
  'POST /submissions/:id/replies': onRequest('/replies', {body: 'Noted'}),
  'POST /submissions/:id/close': onRequest('/close'),
  'POST /submissions/:id/read': onRequest('/read'),
  'POST /submissions/:id/send-up': {
    allow: OWNER,
    async request(cast) {
      await putOfficeAbove(cast);
      const grievance = await submit(cast.subject);
      await reply(cast.subjectsOfficer, grievance);
      return {url: `/submissions/${grievance.id}/send-up`};
    },
  },
};
