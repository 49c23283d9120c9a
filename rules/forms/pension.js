import {isDate} from '../dates.js';
import {isMinor, PENSION_DECISIONS} from '../pension/cases.js';
import {PENSION_SHEET} from '../texts/pensionSheet.js';
import {
  choice,
  date,
  flag,
  form,
  listOf,
  rule,
  text,
  tidy,
  toLatinDigits,
  wholeNumber,
} from './fields.js';

export const RELATIONS = Object.keys(PENSION_SHEET.relation);
export const MOST_NOMINEES = 10;
export const MOST_FAMILY = 20;

// A passbook prints these in groups.
const code = () =>
  text().transform(
    tidy(typed => toLatinDigits(typed).replace(/[\s-]/g, '').toUpperCase()),
  );

const bankAccount = form({
  holderName: text().required(),
  bankName: text().required(),
  accountNumber: code()
    .required()
    .test(rule('invalid_account_number', value => /^\d{9,18}$/.test(value))),
  ifsc: code()
    .required()
    .test(rule('invalid_ifsc', value => /^[A-Z]{4}0[A-Z\d]{6}$/.test(value))),
});

const relative = today =>
  form({
    fullName: text().required(),
    relation: choice(RELATIONS).required(),
    dateOfBirth: date()
      .required()
      .test(rule('born_in_future', born => !isDate(born) || born <= today)),
  });

export const needsGuardian = ({dateOfBirth}, today) =>
  isDate(dateOfBirth) && isMinor(dateOfBirth, today);

const nominee = today =>
  relative(today).shape({
    sharePercent: wholeNumber(1, 100).required(),
    guardianName: text().when('dateOfBirth', ([dateOfBirth], name) =>
      needsGuardian({dateOfBirth}, today)
        ? name.required({code: 'guardian_required'})
        : name.transform(() => undefined),
    ),
  });

function sharesAddUp(nominees) {
  const shares = nominees.map(person => person?.sharePercent);
  // An empty list, or a share that is no number, has a message of its own.
  return (
    shares.length === 0 ||
    !shares.every(Number.isFinite) ||
    shares.reduce((total, share) => total + share) === 100
  );
}

export const commutationForm = (limit = 100) =>
  form({commutePercent: wholeNumber(0, Math.floor(limit))});

/** Who is a minor depends on `today`, and how much may be commuted on a dated rate. */
export const pensionPapersForm = ({today, commutationLimit}) =>
  commutationForm(commutationLimit).shape({
    nominees: listOf(nominee(today), MOST_NOMINEES)
      .required()
      .min(1)
      .test(rule('shares_not_100', sharesAddUp)),
    family: listOf(relative(today), MOST_FAMILY).default([]),
    bankAccount,
    declarationAccepted: flag().test(
      'accepted',
      {code: 'declaration_required'},
      accepted => accepted === true,
    ),
  });

/** On a screen, the account number is typed twice. */
export const typedPensionPapersForm = limits =>
  pensionPapersForm(limits).shape({
    bankAccount: bankAccount.shape({
      accountNumberAgain: code()
        .required()
        .test(
          rule(
            'account_numbers_differ',
            (again, {accountNumber}) => again === accountNumber,
          ),
        ),
    }),
  });

export const pensionDecisionForm = form({
  decision: choice(PENSION_DECISIONS).required(),
  remark: text(1000),
  // The version that the authority read. Papers or figures changed since are not decided unseen.
  version: text(),
});
