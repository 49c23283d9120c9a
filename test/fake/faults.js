import {Refusal} from '@sevabahi/rules/Refusal.js';

// A fault gets `carryOut`, which does the call and gives its answer. Giving no answer cuts the connection.

export const lostRequest = () => undefined;

export async function lostReply(carryOut) {
  await carryOut();
}

export const refusing = (code, values) => () => {
  const refusal = new Refusal(code, {values});
  return {status: refusal.status, body: refusal};
};

/** What a proxy or a captive portal sends in the server's place. */
export const webPage = status => () => ({
  status,
  body: new Blob(['<html>Not the server</html>'], {type: 'text/html'}),
});

/** Carries the call out, and holds its answer until `release`. */
export function slowReply() {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const fault = async carryOut =>
    (await Promise.all([carryOut(), released]))[0];
  return Object.assign(fault, {release});
}
