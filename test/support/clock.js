export const START = '2027-01-07T05:00:00Z';

/** A clock that moves only when told to. */
export function createClock(start = START) {
  let time = new Date(start);
  return {
    now: () => time,
    set: instant => (time = new Date(instant)),
    advance: ms => (time = new Date(+time + ms)),
  };
}
