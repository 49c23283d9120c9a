const TIMEOUT_MS = 10_000;

/** Sends SMS through whichever HTTP gateway the settings describe. */
export function createSmsGateway(settings) {
  function describeRequest({to, text}) {
    const url = new URL(settings.smsGatewayUrl);
    const fields = {
      ...settings.smsGatewayFields,
      [settings.smsGatewayToField]: settings.smsGatewayToPrefix + to,
      [settings.smsGatewayTextField]: text,
    };
    if (settings.smsGatewayMethod === 'GET') {
      Object.entries(fields).forEach(([name, value]) =>
        url.searchParams.set(name, value),
      );
      return {url};
    }
    return settings.smsGatewayFormat === 'form'
      ? {url, body: new URLSearchParams(fields)}
      : {
          url,
          body: JSON.stringify(fields),
          headers: {'content-type': 'application/json'},
        };
  }

  return {
    async send(message) {
      const {url, body, headers} = describeRequest(message);
      const response = await fetch(url, {
        method: settings.smsGatewayMethod,
        headers: {
          ...headers,
          ...Object.fromEntries(new Headers(settings.smsGatewayHeaders)),
        },
        body,
        // A redirect would hand the code and the gateway's key to another host.
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`The SMS gateway answered ${response.status}`);
      }
    },
  };
}
