import {formatRupees} from '@sevabahi/rules/money.js';

/** Counts take the same lakh grouping as money. */
export const formatCount = count => formatRupees(count).slice(1);

/** The interpolation values of a plural text: `count` selects the form, and `number` is displayed. */
export const getCountValues = count => ({count, number: formatCount(count)});
