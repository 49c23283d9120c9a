import fc from 'fast-check';

/** Seeded, so that a failure repeats. */
export const holdsForAll = (...arbitrariesThenCheck) =>
  fc.assert(fc.property(...arbitrariesThenCheck), {seed: 1972, numRuns: 300});

export const anyDate = (min = '1950-01-01', max = '2080-12-31') =>
  fc
    .date({min: new Date(min), max: new Date(max), noInvalidDate: true})
    .map(date => date.toISOString().slice(0, 10));
