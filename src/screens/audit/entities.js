import {RATES} from '@sevabahi/rules/rates.js';
import {SUBJECTS} from '../../constants/subjects';
import {translateStoredText} from '../../translations/translateStoredText';
import {showValue} from '../payroll/series';

const rupees = (amount, {format}) => format.rupees(amount);

const translateName = (name, {t}) => translateStoredText(t, name);

const getLeaveName = (code, {t}, _, names) =>
  translateStoredText(t, names[code]);

function getLoanTitleKey({before, after}) {
  if (!before) {
    return 'audit.added';
  }
  return after.amount > 0
    ? 'loans.repayment.saved'
    : 'loans.recoveryKind.reversal';
}

/**
 * Each kind of audited record.
 *
 *   knownBy       the fields that tell one from another
 *   getTitleKey   entry => the translation key that replaces "… added" and "… changed"
 *   ledgerFields  the fields of an appended ledger line, which have no earlier value
 *   screen        its own page, opened with {id}
 *   words         (value, text, record, names) => text, for each field that is not plain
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
    getTitleKey: () => 'records.unlocked',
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
    getTitleKey: ({before}) =>
      before ? 'audit.balanceAdjusted' : 'audit.accountOpened',
    ledgerFields: ['date', 'change'],
    words: {leaveCode: getLeaveName},
  },
  leaveType: {
    ...SUBJECTS.leave,
    knownBy: ['name'],
    words: {name: translateName, accountCode: getLeaveName},
  },
  loan: {
    ...SUBJECTS.loans,
    knownBy: ['loanName', 'principal', 'amount'],
    getTitleKey: getLoanTitleKey,
    ledgerFields: ['date', 'amount'],
    screen: 'Loan',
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
    getTitleKey: () => 'audit.payPosted',
  },
  paySlip: {
    ...SUBJECTS.salary,
    knownBy: ['month'],
    screen: 'PaySlip',
    words: {net: rupees},
  },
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
    getTitleKey: ({after}) =>
      after.state === 'reversed' ? 'audit.reversed' : 'audit.fileImported',
    words: {
      kind: (kind, {t}) => t(`imports.kind.${kind}.name`),
      state: (state, {t}) => t(`imports.stage.${state}`),
    },
  },
};
