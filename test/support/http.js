const REQUEST_TIMEOUT_MS = 20_000;

/** Sends one request over real HTTP, with the app's timeout, and returns {status, body}. Without `headers`, `body` is sent as JSON. */
export async function sendRequest(url, {token, body, headers} = {}) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(headers ?? {'content-type': 'application/json'}),
    },
    body: headers ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return {status: response.status, body: await response.json()};
}
