import {RATES} from '@sevabahi/rules/rates.js';
import {SUBJECTS} from '../../constants/subjects';
import {translateStoredText} from '../../translations/translateStoredText';
import {showValue} from '../payroll/series';

const rupees = (amount, {format}) => format.rupees(amount);

const translateName = (name, {t}) => translateStoredText(t, name);

const leaveType = (code, {t}) => t(`leaveType.${code}`, {defaultValue: code});

/**
 * Each kind of audited record.
 *
 *   knownBy   the fields that tell one from another
 *   title     replaces "… added" and "… changed"
 *   screen    its own page, opened with {id}
 *   words     (value, text, record, names) => text, for each field that is not plain
 */
export const ENTITIES = {
  employee: {
    icon: 'account-outline',
    words: {
      role: (role, {t}) => t(`role.${role}`),
      status: (status, {t}) => t(`state.${status}`),
      pensionScheme: (scheme, {t}) => t(`pensionScheme.${scheme}`),
    },
  },
  account: {
    icon: 'lock-open-variant-outline',
    knownBy: [],
    title: 'records.unlocked',
  },
  serviceEvent: {
    ...SUBJECTS.serviceBook,
    knownBy: ['type'],
    screen: 'ServiceEvent',
  },
  office: {
    icon: 'office-building-outline',
    screen: 'Office',
    knownBy: ['name'],
  },
  post: {icon: 'chair-rolling', knownBy: ['title']},
  additionalCharge: {icon: 'account-switch-outline', knownBy: ['officeName']},
  leaveEntry: {
    ...SUBJECTS.leave,
    knownBy: ['leaveCode'],
    words: {leaveCode: leaveType},
  },
  leaveType: {
    ...SUBJECTS.leave,
    knownBy: ['name'],
    words: {name: translateName, accountCode: leaveType},
  },
  loan: {
    ...SUBJECTS.loans,
    knownBy: ['loanName', 'principal'],
    words: {
      loanType: (code, {t}, _, names) =>
        translateStoredText(t, names?.[code]) ?? t(`loanType.${code}`),
      loanName: translateName,
      amount: rupees,
      principal: rupees,
      recovered: rupees,
      outstanding: rupees,
      monthlyRecovery: rupees,
    },
  },
  loanType: {
    ...SUBJECTS.loans,
    knownBy: ['name'],
    words: {code: () => null, name: translateName, ceiling: rupees},
  },
  payRun: {
    ...SUBJECTS.salary,
    knownBy: ['month', 'officeName'],
    title: 'audit.payPosted',
  },
  paySlip: {...SUBJECTS.salary, knownBy: ['month'], words: {net: rupees}},
  standingItem: {
    ...SUBJECTS.salary,
    knownBy: ['label'],
    words: {
      kind: (kind, {t}) => t(`payroll.items.kinds.${kind}`),
      amount: rupees,
    },
  },
  rate: {
    icon: 'percent-outline',
    knownBy: ['name'],
    words: {
      name: (name, {t}) => t(`rate.${name}`),
      value: (value, text, {name}) => showValue(text, RATES[name], value),
    },
  },
  houseRent: {
    icon: 'home-outline',
    knownBy: ['officeName'],
    words: {value: (value, text) => showValue(text, 'percent', value)},
  },
  importBatch: {
    icon: 'file-upload-outline',
    screen: 'ImportBatch',
    knownBy: ['kind', 'fileName'],
    words: {
      kind: (kind, {t}) => t(`imports.kind.${kind}.name`),
      state: (state, {t}) => t(`imports.stage.${state}`),
    },
  },
};
