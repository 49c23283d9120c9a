import assert from 'node:assert/strict';
import {test} from 'node:test';
import {defaultRetirementDate} from '@sevabahi/rules/employees.js';
import {basisOf} from '@sevabahi/rules/pension/basis.js';
import {figureInEnglish} from '@sevabahi/rules/pension/inEnglish.js';
import {workOutSheet} from '@sevabahi/rules/pension/sheet.js';
import fc from 'fast-check';
import {anyDate, holdsForAll} from '../support/properties.js';

const RATES = {
  dearnessAllowance: 45,
  pensionPercent: 50,
  pensionFloor: 9000,
  pensionCeiling: 125000,
  serviceGratuityPercent: 50,
  gratuityPercent: 25,
  gratuityCeiling: 2500000,
  commutationLimit: 40,
  familyPensionPercent: 30,
  enhancedFamilyPensionPercent: 50,
  familyPensionFloor: 9000,
  familyPensionCeiling: 75000,
};

const payFrom = (effectiveDate, basicPay) => ({
  type: 'payRevision',
  effectiveDate,
  details: {basicPay},
});

/** Unless told otherwise: 33 years under the old scheme, retiring at 60 on ₹20,000. */
function sheetOf({
  pay = 20000,
  events = [],
  rates,
  commute,
  earnedLeave = 300,
  loans = [],
  ...employee
} = {}) {
  const basis = basisOf({
    employee: {
      dateOfBirth: '1966-06-15',
      joiningDate: '1993-07-01',
      retirementDate: '2026-06-30',
      pensionScheme: 'ops',
      ...employee,
    },
    events: [payFrom('1980-01-01', pay), ...events],
    rates: {...RATES, ...rates},
    earnedLeave,
    loans,
    today: '2026-01-07',
  });
  return workOutSheet(basis, commute);
}

function assertBenefits(given, expected) {
  const {benefits} = sheetOf(given);
  assert.deepEqual(benefits, {...benefits, ...expected});
}

const inEnglish = (given, name) =>
  figureInEnglish(sheetOf(given).figures.find(figure => figure.name === name));

test('the published worked examples', () => {
  assert.equal(defaultRetirementDate('1966-06-15'), '2026-06-30');
  assert.equal(defaultRetirementDate('1966-06-01'), '2026-05-31');
  assertBenefits(
    {joiningDate: '1983-04-01', retirementDate: '2001-03-31'},
    {halfYears: 36},
  );
  assertBenefits({joiningDate: '2009-03-01'}, {halfYears: 35});
  assertBenefits(
    {commute: 40},
    {
      pension: 10000,
      emoluments: 29000,
      retirementGratuity: 478500,
      commutedLumpSum: 393312,
    },
  );
  assertBenefits(
    {pay: 40000, commute: 40, dateOfBirth: '1967-01-15'},
    {commutedLumpSum: 795552, reducedPension: 12000},
  );
  assertBenefits({pay: 21090}, {leaveEncashment: 305810});
});

test('everyone who retires at 60 commutes at the factor for 61', () => {
  const check = dateOfBirth =>
    assertBenefits(
      {
        dateOfBirth,
        retirementDate: defaultRetirementDate(dateOfBirth),
        commute: 40,
      },
      {commutedLumpSum: 393312},
    );
  ['1966-06-01', '1968-02-29', '1967-01-01', '1966-12-31'].forEach(check);
  holdsForAll(anyDate('1960-01-01', '1975-12-31'), check);
});

test('three months left over make a half-year, and a day less does not', () => {
  assertBenefits(
    {joiningDate: '2016-10-01'},
    {halfYears: 20, pension: 10000, serviceGratuity: null},
  );
  assertBenefits(
    {joiningDate: '2016-10-02', commute: 40},
    {
      halfYears: 19,
      pension: null,
      commutedLumpSum: null,
      serviceGratuity: 275500,
    },
  );
  assertBenefits({joiningDate: '2021-10-01'}, {retirementGratuity: 72500});
  assertBenefits({joiningDate: '2021-10-02'}, {retirementGratuity: null});
});

test('a leap year that does not qualify costs twelve months, and no more', () => {
  const absentTo = toDate => ({
    joiningDate: '2015-10-01',
    events: [
      {
        type: 'other',
        effectiveDate: '2020-01-01',
        details: {toDate, qualifying: false},
      },
    ],
  });
  assertBenefits(absentTo('2020-12-31'), {halfYears: 20});
  assertBenefits(absentTo('2021-01-01'), {halfYears: 19});
});

test('the pension rests on the better of last pay and the ten-month average', () => {
  assertBenefits({events: [payFrom('2026-06-30', 30000)]}, {pension: 15000});
  assertBenefits({events: [payFrom('2026-07-01', 30000)]}, {pension: 10000});
  // Seven and a half months at 60,000 and two and a half at 40,000.
  assertBenefits(
    {pay: 60000, events: [payFrom('2026-04-16', 40000)]},
    {pension: 27500, familyPension: 12000},
  );
});

test('floors, ceilings and limits hold', () => {
  assertBenefits(
    {pay: 10000},
    {pension: 9000, familyPension: 9000, enhancedFamilyPension: 9000},
  );
  assertBenefits(
    {pay: 300000},
    {
      pension: 125000,
      retirementGratuity: 2500000,
      familyPension: 75000,
      enhancedFamilyPension: 125000,
    },
  );
  assertBenefits(
    {joiningDate: '1986-07-01', earnedLeave: 315, commute: 60},
    {
      halfYears: 80,
      retirementGratuity: 478500,
      leaveEncashment: 290000,
      reducedPension: 6000,
    },
  );
});

test('under NPS and UPS the pension comes from the fund', () => {
  for (const pensionScheme of ['nps', 'ups']) {
    assertBenefits(
      {pensionScheme, commute: 40},
      {
        pension: null,
        commutedLumpSum: null,
        familyPension: null,
        retirementGratuity: 478500,
        leaveEncashment: 290000,
      },
    );
    assert.equal(inEnglish({pensionScheme}, 'pension').amount, 'From the fund');
  }
});

test('what is missing is named, and only the figures that need it are withheld', () => {
  const noAllowance = {rates: {dearnessAllowance: undefined}};
  assert.deepEqual(sheetOf(noAllowance).missing, ['dearnessAllowance']);
  assertBenefits(noAllowance, {
    pension: 10000,
    retirementGratuity: null,
    leaveEncashment: null,
  });
  assert.deepEqual(
    sheetOf({rates: {dearnessAllowance: 0}, earnedLeave: 0}).missing,
    [],
  );
  assert.deepEqual(
    sheetOf({pay: null, events: [payFrom('2026-01-01', 20000)]}).missing,
    ['averagePay'],
  );
  assert.deepEqual(sheetOf({dateOfBirth: '1950-01-15', commute: 10}).missing, [
    'commutationFactor',
  ]);
});

test('a figure shows its working', () => {
  assert.deepEqual(inEnglish({commute: 40}, 'commutedLumpSum').working, [
    '40% of ₹10,000 = ₹4,000',
    'Factor for age 61 at the next birthday: 8.194',
    '₹4,000 × 12 × 8.194 = ₹3,93,312',
  ]);
  const loans = [
    {principal: 50000, outstanding: 8500},
    {principal: 9000, outstanding: 0},
  ];
  assert.deepEqual(inEnglish({loans}, 'dues').working, [
    'Loan of ₹50,000: ₹8,500 outstanding',
    'Gratuity left after dues: ₹4,70,000',
  ]);
});

test('the amounts equal exact arithmetic', () => {
  const up = (top, bottom) => (top + bottom - 1n) / bottom;
  holdsForAll(
    fc.bigInt(18000n, 250000n),
    fc.bigInt(0n, 30000n),
    fc.bigInt(0n, 40n),
    fc.bigInt(0n, 600n),
    (pay, allowanceHundredths, commute, halfDays) => {
      const emoluments = pay + (pay * allowanceHundredths + 5000n) / 10000n;
      const part = (up(pay, 2n) * commute) / 100n;
      assertBenefits(
        {
          pay: Number(pay),
          rates: {dearnessAllowance: Number(allowanceHundredths) / 100},
          commute: Number(commute),
          earnedLeave: Number(halfDays) / 2,
        },
        {
          commutedLumpSum: Number(up(part * 12n * 8194n, 1000n)),
          reducedPension: Number(up(pay, 2n) - part),
          retirementGratuity: Math.min(
            Number(up(emoluments * 66n, 4n)),
            2500000,
          ),
          leaveEncashment: Number(up(emoluments * halfDays, 60n)),
        },
      );
    },
  );
});

test('every sheet reads as whole sentences, whatever is missing', () => {
  const anyPerson = fc.record({
    pay: fc.option(fc.integer({min: 1, max: 400000})),
    joiningDate: anyDate('1986-01-01', '2026-06-29'),
    pensionScheme: fc.constantFrom('ops', 'ops', 'nps'),
    earnedLeave: fc.option(fc.integer({min: -5, max: 320})),
    commute: fc.nat(40),
    rates: fc
      .subarray(Object.keys(RATES), {maxLength: 1})
      .map(names => Object.fromEntries(names.map(name => [name, undefined]))),
  });
  holdsForAll(anyPerson, person => {
    for (const figure of sheetOf(person).figures) {
      assert.ok(figure.amount === null || Number.isInteger(figure.amount));
      assert.doesNotMatch(
        JSON.stringify(figureInEnglish(figure)),
        /undefined|null|NaN|{{/,
      );
    }
  });
});
