const wallClocks = new Map();

function wallClock(timeZone) {
  if (!wallClocks.has(timeZone)) {
    // Swedish writes dates and times in ISO order.
    wallClocks.set(
      timeZone,
      new Intl.DateTimeFormat('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'medium',
      }),
    );
  }
  return wallClocks.get(timeZone);
}

export const systemClock = {now: () => new Date()};

/**
 * What every action, query and register takes first: the server's services, one
 * reading of the clock, and who is acting (nobody, in a job or a command).
 */
export function createContext(services, actor = null) {
  const now = services.clock.now();
  const localTime = wallClock(services.settings.timeZone).format(now);
  return {...services, actor, now, localTime, today: localTime.slice(0, 10)};
}
