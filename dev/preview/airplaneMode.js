// The switch is a cookie, so that the preview's server can cut off just this browser.
const COOKIE = 'airplaneMode=on';
const CHANNEL = 'airplaneMode';

export const isAirplaneMode = cookies => Boolean(cookies?.includes(COOKIE));

export function setAirplaneMode(on) {
  document.cookie = `${COOKIE}; path=/; samesite=strict${on ? '' : '; max-age=0'}`;
  new BroadcastChannel(CHANNEL).postMessage(on);
}

/** Gives the function that stops listening. */
export function onAirplaneMode(listener) {
  const channel = new BroadcastChannel(CHANNEL);
  channel.onmessage = listener;
  return () => channel.close();
}
