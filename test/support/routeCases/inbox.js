import {chargeFields} from '../charges.js';
import {ADMINS} from './reach.js';

const atSubjectsOffice = (path, query = '') => ({
  [`GET ${path}`]: {
    allow: {officer: ['own', 'same']},
    request: ({subject}) => ({
      url: `${path}?officeId=${subject.officeId}${query}`,
    }),
  },
});

const newCharge = async ({world, subjectsOfficer}) =>
  chargeFields(subjectsOfficer, await world.addOffice());

const onCharge = (suffix, body) => ({
  allow: ADMINS,
  async request(cast) {
    const {id} = await cast.world.admin.post(
      '/admin/charges',
      await newCharge(cast),
    );
    return {
      url: `/admin/charges/${id}${suffix}`,
      body: {...body, reason: 'By order'},
    };
  },
});

export default {
  ...atSubjectsOffice('/inbox'),
  ...atSubjectsOffice('/inbox/referred'),
  ...atSubjectsOffice('/inbox/decided'),
  ...atSubjectsOffice('/absences', '&date=2027-02-01'),
  ...atSubjectsOffice('/absences/calendar', '&month=2027-02'),
  'GET /admin/charges': {allow: ADMINS},
  'POST /admin/charges': {
    allow: ADMINS,
    request: async cast => ({body: await newCharge(cast)}),
  },
  'PATCH /admin/charges/:id': onCharge('', {toDate: '2027-02-28'}),
  'POST /admin/charges/:id/end': onCharge('/end'),
};
