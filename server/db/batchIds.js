import {randomUUID} from 'node:crypto';

/**
 * Gives a maker of random uuids that all begin alike. Rows written together then
 * share a few pages of their table's index, however large it has grown.
 */
export function batchIds() {
  const start = randomUUID().slice(0, 8);
  return () => start + randomUUID().slice(8);
}
