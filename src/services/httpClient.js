import axios from 'axios';

const TIMEOUT_MS = 20_000;

/**
 * Every failure takes the shape of the server's refusals. `refused` is true when
 * the server read the request and said no, so that sending it again is pointless.
 */
function failureOf(status, body) {
  // Anything without our code came from a proxy or a captive portal.
  if (typeof body?.code !== 'string') {
    return {
      code: status === 413 ? 'too_large' : 'unavailable',
      status,
      refused: status === 413,
    };
  }
  return {
    ...body,
    status,
    refused: status < 500 && status !== 429 && body.code !== 'session_expired',
  };
}

export const isUnreachable = failure =>
  ['offline', 'timeout', 'unavailable'].includes(failure?.code);

export function createHttpClient({serverUrl, getToken, onSessionEnded}) {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });

  client.interceptors.request.use(
    config => {
      config.token = getToken();
      if (config.token) {
        config.headers.Authorization = `Bearer ${config.token}`;
      }
      // What the user did not ask for must not keep their session alive.
      if (config.background) {
        config.headers['X-Background'] = '1';
      }
      return config;
    },
    null,
    // The token must be the one in force when the call was made, not a tick later.
    {synchronous: true},
  );

  // An answer to one session is never shown in another.
  const isLate = config => config.token !== getToken();
  const late = () => Promise.reject({code: 'session_expired'});

  client.interceptors.response.use(
    ({config, status, data}) => {
      if (isLate(config)) {
        return late();
      }
      return typeof data === 'object'
        ? data
        : Promise.reject(failureOf(status));
    },
    error => {
      const {config, response, code} = error;
      if (error.refused) {
        return Promise.reject(error);
      }
      if (config && isLate(config)) {
        return late();
      }
      if (!response?.status) {
        return Promise.reject({
          code: code === 'ETIMEDOUT' ? 'timeout' : 'offline',
        });
      }
      const failure = failureOf(response.status, response.data);
      if (failure.code === 'session_expired') {
        onSessionEnded();
      }
      return Promise.reject(failure);
    },
  );
  return client;
}
