import {addDays, completedYears} from '../dates.js';
import {commutationFactorAt, FIGURES} from './figures.js';
import {qualifyingService} from './qualifyingService.js';
import {PENSION_RATES} from './rates.js';

// Every text on the sheet is {key, values}; the keys are those of texts/pensionSheet.js.
const phrase = (key, values = {}) => ({key, values});

const FROM_FUND = {
  name: 'pension',
  amount: null,
  shown: phrase('amount.fromFund'),
  rule: phrase('rule.fromFund'),
  working: [],
};

function whatIsKnown(basis, commutePercent) {
  const {rates, dateOfBirth, retirementDate} = basis;
  // The pension starts the day after retirement, and the age is taken then.
  const ageNextBirthday =
    completedYears(dateOfBirth, addDays(retirementDate, 1)) + 1;
  const hasRates = Object.keys(PENSION_RATES).every(
    name => rates[name] != null,
  );
  return {
    ...basis,
    ...rates,
    rates: hasRates ? rates : null,
    service: qualifyingService(basis),
    commutePercent: Math.min(
      commutePercent,
      Math.floor(rates.commutationLimit ?? commutePercent),
    ),
    ageNextBirthday,
    commutationFactor: commutationFactorAt(ageNextBirthday),
  };
}

function workOutFigure(name, known, missing) {
  const {dueFrom: from = 0, rule: valuesOf, work} = FIGURES[name];
  const values = {...valuesOf?.(known), ...(from > 0 && {from})};
  const isStated = Object.values(values).every(value => value != null);
  const figure = {
    name,
    amount: null,
    rule: isStated ? phrase(`rule.${name}`, values) : phrase('missing.rates'),
  };
  const {halfYears} = known.service;
  if (halfYears < from) {
    return {
      ...figure,
      shown: phrase('amount.notDue'),
      working: [phrase('working.tooShort', {halfYears, from})],
    };
  }
  if (missing.length > 0) {
    return {
      ...figure,
      missing,
      shown: phrase('amount.unknown'),
      working: missing.map(lacking => phrase(`missing.${lacking}`)),
    };
  }
  const {amount, working} = work(known, values);
  const shown =
    name === 'halfYears'
      ? phrase('amount.service', working.at(-1).values)
      : phrase('amount.rupees', {amount});
  return {...figure, amount, shown, working};
}

/**
 * Works out the sheet from its basis (basis.js). `benefits` has each amount by
 * name, null where it does not apply or can't be worked out. `figures` has those
 * that apply, each with its rule and working. `missing` names what is not known.
 */
export function workOutSheet(basis, commutePercent = 0) {
  const known = whatIsKnown(basis, commutePercent);
  const figures = [];
  const causesOf = need =>
    figures.find(({name}) => name === need)?.missing ?? need;
  for (const [name, {isListed, needs}] of Object.entries(FIGURES)) {
    if (isListed?.(known) ?? true) {
      const lacking = (needs?.(known) ?? []).filter(
        need => known[need] == null,
      );
      const missing = [...new Set(lacking.flatMap(causesOf))];
      figures.push(workOutFigure(name, known, missing));
      known[name] = figures.at(-1).amount;
    } else if (name === 'pension') {
      figures.push(FROM_FUND);
    }
  }
  const missing = new Set(figures.flatMap(figure => figure.missing ?? []));
  if (known.pension != null && basis.averagePay === null) {
    missing.add('averagePay');
  }
  const mayCommute = FIGURES.commutedLumpSum.isListed(known);
  return {
    isEstimate: basis.workedOn < basis.retirementDate,
    service: known.service,
    mayCommute,
    commutePercent: mayCommute ? known.commutePercent : 0,
    benefits: Object.fromEntries(
      Object.keys(FIGURES).map(name => [name, known[name] ?? null]),
    ),
    figures,
    missing: [...missing],
  };
}

const WATCHED = {
  pay: ({basis}) => [basis.lastPay, basis.averagePay],
  dearnessAllowance: ({basis}) => [basis.rates.dearnessAllowance],
  service: ({basis, service}) => [
    basis.scheme,
    basis.dateOfBirth,
    basis.retirementDate,
    service.months,
    service.days,
  ],
  earnedLeave: ({basis}) => [basis.earnedLeave === null],
  gaps: ({gaps}) => [gaps.length],
  rates: ({basis}) => Object.keys(PENSION_RATES).map(name => basis.rates[name]),
};

/** What differs between an approved summary and today's. Leave and loan balances move every month, and are not watched. */
export const changesSince = (approved, current) =>
  Object.keys(WATCHED).filter(
    name => WATCHED[name](approved).join() !== WATCHED[name](current).join(),
  );
