import {PENSION_RATES} from './pension/rates.js';

/** The dated rates that a pay run reads, as name → unit. */
export const PAY_RATES = {
  dearnessAllowance: 'percent',
  pensionContribution: 'percent',
};

export const RATES = {...PAY_RATES, ...PENSION_RATES};

/** Dearness allowance passes 100% late in a pay commission's life. Every other percentage is a share. */
export const highestPercentOf = name =>
  name === 'dearnessAllowance' ? 1000 : 100;

/** A shipped rate keeps its first value. Pay runs and pension sheets ask for dearness allowance, but count on the rest. */
export const isAlwaysNeeded = name =>
  name in RATES && name !== 'dearnessAllowance';
