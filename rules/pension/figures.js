import {lengthOf} from './qualifyingService.js';

const PENSION_FROM_HALF_YEARS = 20;
const GRATUITY_FROM_HALF_YEARS = 10;
const GRATUITY_MOST_HALF_YEARS = 66;
const ENCASHED_MOST_DAYS = 300;

// In thousandths, for each age at the next birthday from 50 to 70.
const FIRST_FACTOR_AGE = 50;
const FACTORS = [
  8846, 8808, 8768, 8724, 8678, 8627, 8572, 8512, 8446, 8371, 8287, 8194, 8093,
  7982, 7862, 7731, 7591, 7431, 7262, 7083, 6897,
];

export const commutationFactorAt = age => FACTORS[age - FIRST_FACTOR_AGE];

const step = (key, values = {}) => ({key: `working.${key}`, values});

// Whole numbers are multiplied first and divided once, so no paisa is made up.
const percentOf = (base, percent) => (base * Math.round(percent * 100)) / 10000;

const inYears = ({months, days}) => ({
  years: Math.floor(months / 12),
  months: months % 12,
  days,
});

const periodStep = (key, period) =>
  step(key, {...period, ...inYears(lengthOf(period))});

/** A result whose working is the one step that arrives at it. */
const result = (key, values) => ({
  amount: values.amount,
  working: [step(key, values)],
});

const after = (steps, {amount, working}) => ({
  amount,
  working: [...steps.filter(Boolean), ...working],
});

function within({floor = 0, ceiling}, {amount, working}) {
  const held = Math.max(Math.min(amount, ceiling), floor);
  return held === amount
    ? {amount, working}
    : after(
        working,
        result(held > amount ? 'raised' : 'capped', {amount: held}),
      );
}

const share = (percent, base, round = Math.ceil) =>
  result('share', {percent, base, amount: round(percentOf(base, percent))});

const perHalfYear = (percent, base, halfYears) =>
  result('perHalfYear', {
    percent,
    base,
    halfYears,
    amount: Math.ceil(percentOf(base * halfYears, percent)),
  });

const commutedPart = ({commutePercent, pension}) =>
  share(commutePercent, pension, Math.floor);

const underOldScheme = ({scheme}) => scheme === 'ops';

const earnsPension = known =>
  underOldScheme(known) && known.halfYears >= PENSION_FROM_HALF_YEARS;

/**
 * The sheet's figures, in the order in which they are worked out and shown. Each
 * function gets what is `known`: the basis, its rates, and the figures above.
 *
 *   isListed   whether this person's sheet has the figure
 *   dueFrom    the half-years that it takes
 *   needs      what must be known to work it out
 *   rule       the values in its rule's text
 *   work       gives {amount, working}
 */
export const FIGURES = {
  halfYears: {
    work: ({joiningDate, retirementDate, nonQualifying, service}) =>
      after(
        [
          periodStep('served', {fromDate: joiningDate, toDate: retirementDate}),
          ...nonQualifying.map(period => periodStep('notCounted', period)),
        ],
        result('qualifying', {...inYears(service), amount: service.halfYears}),
      ),
  },
  emoluments: {
    needs: () => ['lastPay', 'dearnessAllowance'],
    work({lastPay, dearnessAllowance: percent}) {
      const amount = Math.round(percentOf(lastPay, percent));
      return {
        amount: lastPay + amount,
        working: [
          step('lastPay', {amount: lastPay}),
          step('allowance', {percent, amount}),
        ],
      };
    },
  },
  pension: {
    isListed: underOldScheme,
    dueFrom: PENSION_FROM_HALF_YEARS,
    needs: () => ['lastPay', 'rates'],
    rule: known => ({
      percent: known.pensionPercent,
      floor: known.pensionFloor,
      ceiling: known.pensionCeiling,
    }),
    work: ({lastPay, averagePay}, rule) =>
      after(
        [
          step('lastPay', {amount: lastPay}),
          averagePay && step('averagePay', {amount: averagePay}),
        ],
        within(
          rule,
          share(rule.percent, Math.max(lastPay, averagePay ?? lastPay)),
        ),
      ),
  },
  commutedLumpSum: {
    isListed: earnsPension,
    needs: ({commutePercent}) =>
      commutePercent > 0 ? ['pension', 'commutationFactor'] : ['pension'],
    rule: known => ({limit: known.commutationLimit}),
    work(known) {
      if (known.commutePercent === 0) {
        return result('notCommuted', {amount: 0});
      }
      const {amount: part, working} = commutedPart(known);
      const factor = (known.commutationFactor / 1000).toFixed(3);
      return after(
        [...working, step('factor', {age: known.ageNextBirthday, factor})],
        result('lumpSum', {
          part,
          factor,
          amount: Math.ceil((part * 12 * known.commutationFactor) / 1000),
        }),
      );
    },
  },
  reducedPension: {
    isListed: earnsPension,
    needs: () => ['pension'],
    work(known) {
      const [base, part] = [known.pension, commutedPart(known).amount];
      return result('less', {base, part, amount: base - part});
    },
  },
  serviceGratuity: {
    isListed: known => underOldScheme(known) && !earnsPension(known),
    needs: () => ['emoluments', 'rates'],
    rule: known => ({
      percent: known.serviceGratuityPercent,
      below: PENSION_FROM_HALF_YEARS,
    }),
    work: ({emoluments, halfYears}, {percent}) =>
      perHalfYear(percent, emoluments, halfYears),
  },
  retirementGratuity: {
    dueFrom: GRATUITY_FROM_HALF_YEARS,
    needs: () => ['emoluments', 'rates'],
    rule: known => ({
      percent: known.gratuityPercent,
      ceiling: known.gratuityCeiling,
      most: GRATUITY_MOST_HALF_YEARS,
    }),
    work: ({emoluments, halfYears}, rule) =>
      within(
        rule,
        perHalfYear(rule.percent, emoluments, Math.min(halfYears, rule.most)),
      ),
  },
  dues: {
    work({loans, serviceGratuity, retirementGratuity}) {
      if (loans.length === 0) {
        return result('noLoans', {amount: 0});
      }
      const amount = loans.reduce((sum, loan) => sum + loan.outstanding, 0);
      const working = loans.map(({principal, outstanding}) =>
        step('loan', {principal, amount: outstanding}),
      );
      if (serviceGratuity || retirementGratuity) {
        const left =
          (serviceGratuity ?? 0) + (retirementGratuity ?? 0) - amount;
        working.push(
          step(left < 0 ? 'duesLeft' : 'gratuityLeft', {
            amount: Math.abs(left),
          }),
        );
      }
      return {amount, working};
    },
  },
  leaveEncashment: {
    needs: () => ['emoluments', 'earnedLeave'],
    rule: () => ({most: ENCASHED_MOST_DAYS}),
    work({emoluments: base, earnedLeave, workedOn}, {most}) {
      const days = Math.min(Math.max(earnedLeave, 0), most);
      return after(
        [step('leaveBalance', {date: workedOn, days: earnedLeave})],
        result('encashed', {base, days, amount: Math.ceil((base * days) / 30)}),
      );
    },
  },
  familyPension: {
    isListed: underOldScheme,
    needs: () => ['lastPay', 'rates'],
    rule: known => ({
      percent: known.familyPensionPercent,
      floor: known.familyPensionFloor,
      ceiling: known.familyPensionCeiling,
    }),
    work: ({lastPay}, rule) => within(rule, share(rule.percent, lastPay)),
  },
  enhancedFamilyPension: {
    isListed: earnsPension,
    needs: () => ['pension', 'familyPension'],
    rule: known => ({percent: known.enhancedFamilyPensionPercent}),
    work: ({lastPay, pension, familyPension}, {percent}) =>
      within({floor: familyPension, ceiling: pension}, share(percent, lastPay)),
  },
};
