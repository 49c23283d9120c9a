import {randomUUID} from 'node:crypto';

/**
 * A version 7 UUID (RFC 9562) for the instant `now`. Consecutive ids share the last
 * page of a primary key's index, where random ones would each read and dirty another page.
 */
export function createTimeOrderedId(now) {
  const time = now.getTime().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
