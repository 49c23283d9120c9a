import {Refusal} from '@sevabahi/rules/Refusal.js';

const SERIALIZATION_FAILURE = '40001';

const isConflict = ({code, constraint}) =>
  code === SERIALIZATION_FAILURE || constraint === 'receipts_pkey';

/**
 * Optimistic concurrency control. `runWithoutLock` works from what its route prefetched, and its
 * write fails if the employee's register version has changed since. A concurrent change or a
 * repeated request can also make it refuse wrongly. In either case `runUnderLock` gives the answer.
 */
export const createOptimisticAction =
  (runWithoutLock, runUnderLock) =>
  async (context, ...rest) => {
    if (!context.prefetched) {
      return runUnderLock(context, ...rest);
    }
    try {
      return await runWithoutLock(context, ...rest);
    } catch (error) {
      if (error instanceof Refusal || isConflict(error)) {
        return runUnderLock(context, ...rest);
      }
      throw error;
    }
  };
