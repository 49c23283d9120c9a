/**
 * Turns the version 4 UUID `randomId` into a version 7 one (RFC 9562) for the instant `now`. Consecutive
 * ids share the last page of an index, where random ones would each read and dirty another page.
 */
export function toTimeOrderedId(randomId, now) {
  const time = now.getTime().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomId.slice(15)}`;
}
