import {addDays} from '@sevabahi/rules/dates.js';
import {addPaySlips} from '../../../server/registers/paySlips.js';
import {loanFields, sanctionLoan, setDearness} from '../pay.js';
import {registerCases} from './leave.js';
import {ADMINS, ADMINS_FOR_OTHERS, EVERYONE, RECORD_READERS} from './reach.js';

let serial = 0;
const freshDate = () => addDays('2030-01-01', ++serial);

const LINES = {
  earnings: [{label: 'Basic pay', amount: 50_000}],
  deductions: [{label: 'GPF', amount: 5500}],
};
const REPAYMENT = {amount: 100, date: '2027-01-07', reason: 'Challan 12'};
const ITEM = {
  kind: 'deduction',
  label: 'GPF',
  amount: 3000,
  fromMonth: '2027-01',
};

const loanOf = ({subject, subjectsOfficer}) =>
  sanctionLoan(subject, subjectsOfficer);

export async function slipOf({world, subject}) {
  const [slip] = await addPaySlips(world.context(), [
    {employeeId: subject.id, month: '2026-03', ...LINES},
  ]);
  return slip;
}

const itemsUrl = ({subject}) => `/admin/employees/${subject.id}/standing-items`;
const itemUrl = async cast =>
  `/admin/standing-items/${(await cast.world.admin.post(itemsUrl(cast), ITEM)).id}`;
const rentsUrl = ({subject}) =>
  `/admin/offices/${subject.officeId}/house-rents`;
const repaymentsUrl = async cast =>
  `/admin/loans/${(await loanOf(cast)).id}/repayments`;

const at = (allow, urlOf, body) => ({
  allow,
  request: async cast => ({url: await urlOf(cast), body}),
});

export default {
  ...registerCases('/loans'),
  ...registerCases('/loan-applications'),
  ...registerCases('/payslips'),
  ...registerCases('/payslips/years'),
  ...registerCases('/standing-items'),
  'POST /loan-applications': {
    allow: EVERYONE,
    request: () => ({body: loanFields()}),
  },
  'GET /loans/:id': at(
    RECORD_READERS,
    async cast => `/loans/${(await loanOf(cast)).id}`,
  ),
  'POST /admin/loans/:id/repayments': at(
    ADMINS_FOR_OTHERS,
    repaymentsUrl,
    REPAYMENT,
  ),
  'POST /admin/repayments/:id/reversal': at(
    ADMINS_FOR_OTHERS,
    async cast => {
      const {recoveries} = await cast.world.admin.post(
        await repaymentsUrl(cast),
        REPAYMENT,
      );
      return `/admin/repayments/${recoveries[0].id}/reversal`;
    },
    {reason: 'Wrong loan'},
  ),
  'GET /loan-types': {allow: EVERYONE},
  'POST /admin/loan-types': {
    allow: ADMINS,
    request: () => ({body: {name: `Advance ${++serial}`}}),
  },
  'PATCH /admin/loan-types/:code': at(
    ADMINS,
    () => '/admin/loan-types/computer',
    {
      name: 'Computer advance',
      ceiling: 60_000,
      offered: true,
    },
  ),

  'GET /payslips/:id': at(
    RECORD_READERS,
    async cast => `/payslips/${(await slipOf(cast)).id}`,
  ),
  'POST /admin/payslips/:id/corrections': at(
    ADMINS_FOR_OTHERS,
    async cast => `/admin/payslips/${(await slipOf(cast)).id}/corrections`,
    {...LINES, reason: 'Mistyped'},
  ),
  'POST /admin/pay-runs': {
    allow: ADMINS,
    async request({world}) {
      await setDearness(world, '2026-07-01', 50);
      return {body: {month: '2027-01', officeId: world.admin.officeId}};
    },
  },
  'GET /admin/rates': {allow: ADMINS},
  'GET /admin/rates/in-force': {allow: ADMINS},
  'POST /admin/rates': {
    allow: ADMINS,
    request: () => ({
      body: {name: 'dearnessAllowance', fromDate: freshDate(), value: 58},
    }),
  },
  'DELETE /admin/rates/:id': at(
    ADMINS,
    async ({world}) =>
      `/admin/rates/${(await setDearness(world, freshDate(), 60)).id}`,
  ),
  'GET /admin/house-rents': {allow: ADMINS},
  'GET /admin/offices/:id/house-rents': at(ADMINS, rentsUrl),
  'POST /admin/offices/:id/house-rents': at(ADMINS, rentsUrl, {
    fromDate: '2027-01-01',
    value: 10,
  }),
  'DELETE /admin/house-rents/:id': at(ADMINS, async cast => {
    const {id} = await cast.world.admin.post(rentsUrl(cast), {
      fromDate: freshDate(),
      value: 20,
    });
    return `/admin/house-rents/${id}`;
  }),
  'POST /admin/employees/:id/standing-items': at(
    ADMINS_FOR_OTHERS,
    itemsUrl,
    ITEM,
  ),
  'PATCH /admin/standing-items/:id': at(ADMINS_FOR_OTHERS, itemUrl, {
    ...ITEM,
    toMonth: '2027-06',
  }),
  'DELETE /admin/standing-items/:id': at(ADMINS_FOR_OTHERS, itemUrl),
};
