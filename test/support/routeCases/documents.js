import {addSlip} from '../documents.js';
import {decidedLeave, registerCases} from './leave.js';
import {onPensionCase} from './pension.js';
import {ANY, RECORD_READERS} from './reach.js';

const paper = (path, allow, makeRecord) => ({
  [`GET /documents/${path}/:id`]: {
    allow,
    request: async cast => ({
      url: `/documents/${path}/${(await makeRecord(cast)).id}`,
    }),
  },
});

export default {
  ...registerCases('/documents/service-book'),
  'GET /documents/pension-cases/:id': onPensionCase(
    id => `/documents/pension-cases/${id}`,
  ),
  ...paper('orders', RECORD_READERS, cast => decidedLeave(cast, 'sanction')),
  ...paper('payslips', RECORD_READERS, ({world, subject}) =>
    addSlip(world, subject),
  ),
  ...paper(
    'incumbency',
    {officer: ['own', 'same'], admin: ANY},
    ({subject}) => ({id: subject.officeId}),
  ),
};
