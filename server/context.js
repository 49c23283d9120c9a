const formattersByTimeZone = new Map();

function createFormatter(timeZone) {
  // Swedish writes dates and times in ISO order.
  const {format} = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  let lastSecond;
  let lastText;
  // Intl is slow, and every request within one second has the same result.
  return instant => {
    const second = Math.floor(instant / 1000);
    if (second !== lastSecond) {
      lastText = format(instant);
      lastSecond = second;
    }
    return lastText;
  };
}

/** "2027-03-13 20:30:00": an instant on the configured time zone's wall clock. */
export function localTimeOf({timeZone}, instant) {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  return formattersByTimeZone.get(timeZone)(instant);
}

export const systemClock = {now: () => new Date()};

/**
 * What every action, query and register takes first: the server's services, one
 * reading of the clock, and who is acting (nobody, in a job or a command).
 */
export function createContext(services, actor = null) {
  const now = services.clock.now();
  const localTime = localTimeOf(services.settings, now);
  const today = localTime.slice(0, 10);
  // With `{...services, actor}`, Node 20 gives each context a hidden class of its own,
  // which slows every function that reads it.
  return Object.assign({}, services, {actor, now, localTime, today});
}
