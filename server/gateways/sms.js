import {Agent, request} from 'undici';

const TIMEOUT_MS = 10_000;

const BODY_FORMATS = {
  json: {contentType: 'application/json', encode: JSON.stringify},
  form: {
    contentType: 'application/x-www-form-urlencoded;charset=UTF-8',
    encode: fields => `${new URLSearchParams(fields)}`,
  },
};

/** Sends SMS through whichever HTTP gateway the settings describe. */
export function createSmsGateway(settings) {
  const dispatcher = new Agent({
    connectTimeout: TIMEOUT_MS,
    headersTimeout: TIMEOUT_MS,
    bodyTimeout: TIMEOUT_MS,
  });
  const method = settings.smsGatewayMethod;
  const {contentType, encode} = BODY_FORMATS[settings.smsGatewayFormat];
  const headers = {
    accept: '*/*',
    'user-agent': 'Sevabahi',
    ...(method !== 'GET' && {'content-type': contentType}),
    ...Object.fromEntries(new Headers(settings.smsGatewayHeaders)),
  };

  function describeRequest({to, text}) {
    const url = new URL(settings.smsGatewayUrl);
    const fields = {
      ...settings.smsGatewayFields,
      [settings.smsGatewayToField]: settings.smsGatewayToPrefix + to,
      [settings.smsGatewayTextField]: text,
    };
    if (method === 'GET') {
      Object.entries(fields).forEach(([name, value]) =>
        url.searchParams.set(name, value),
      );
      return {url};
    }
    return {url, body: encode(fields)};
  }

  return {
    async send(message) {
      const {url, body} = describeRequest(message);
      // `request` follows no redirect, which would hand the code and the gateway's key to another host.
      const response = await request(url, {
        dispatcher,
        method,
        headers,
        body,
      });
      // Not awaited, since the status alone says whether the message was accepted.
      response.body.dump();
      if (response.statusCode >= 300) {
        throw new Error(`The SMS gateway answered ${response.statusCode}`);
      }
    },
  };
}
