import {leaveName} from './leaveName';

/** Where a leave type with no account of its own is charged. */
export function describeCharge(t, {accountCode, debitFactor}, types) {
  const charged = types.find(({code}) => code === accountCode);
  return charged
    ? t('leave.chargedTo', {
        count: debitFactor,
        name: leaveName(t, accountCode, charged.name),
      })
    : t('leave.noAccount');
}

export const describePay = (t, {payPercent: percent}) =>
  percent ? t('leaveTypes.pays', {percent}) : t('leaveTypes.unpaid');
