import {newId} from '../../utils/newId';

/** A nominee or family member as the form holds them. The `key` keeps their fields apart when one is removed. */
export const typedRelative = person => ({
  key: newId(),
  fullName: '',
  relation: '',
  dateOfBirth: '',
  ...person,
});

/** The form's first values: what the office knows, or the papers that were `returned`. */
export const typedPapers = (me, returned) => ({
  step: 'summary',
  commutePercent: returned?.commutePercent ?? 0,
  nominees: (returned?.nominees ?? [{sharePercent: 100}]).map(typedRelative),
  family: (returned?.family ?? []).map(typedRelative),
  bankAccount: {
    holderName: me.fullName,
    ...returned?.bankAccount,
    accountNumberAgain: returned?.bankAccount.accountNumber,
  },
  declarationAccepted: false,
});

// What does not divide evenly goes to those named first.
const equalShare = (index, count) =>
  Math.floor(100 / count) + (index < 100 % count ? 1 : 0);

/** Shares that were equal stay so as nominees come and go. Shares that were chosen are left alone. */
export function keepSharesEqual(before, after) {
  const wereEqual = before.every(
    ({sharePercent}, index) =>
      Number(sharePercent) === equalShare(index, before.length),
  );
  return wereEqual || after.length === 1
    ? after.map((nominee, index) => ({
        ...nominee,
        sharePercent: equalShare(index, after.length),
      }))
    : after;
}
