import multipart from '@fastify/multipart';
import {MINUTE_MS} from '@sevabahi/rules/dates.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import Fastify, {LogController} from 'fastify';
import {addRoute} from './http/addRoute.js';
import {drainOnClose} from './http/drainOnClose.js';
import {answerFailure} from './http/errors.js';
import {loadFeatures} from './loadFeatures.js';

const JSON_LIMIT_BYTES = 64 * 1024;

// The API serves no HTML, so the headers that only protect a page are left out.
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
};

function addSecurityHeaders(request, reply, done) {
  reply.headers(SECURITY_HEADERS);
  done();
}

export const loadRoutes = async () => (await loadFeatures('routes.js')).flat();

// The route's pattern, never its address: a query string can hold a name or a mobile number.
function logAnswer(request, reply, done) {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
    address: request.ip,
    actorId: request.actionContext?.actor?.id,
  });
  done();
}

// Many clients send a JSON content type with a POST that has no body.
function acceptEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => parse(request, body || '{}', done),
  );
}

/** Builds the HTTP server from {db, clock, sms, mail, settings, log}, without listening. */
export async function buildApp(services) {
  const app = Fastify({
    loggerInstance: services.log,
    logController: new LogController({disableRequestLogging: true}),
    // Idle time only, so a slow upload goes on but a phone that vanished is let go.
    connectionTimeout: 5 * MINUTE_MS,
    bodyLimit: JSON_LIMIT_BYTES,
    trustProxy: services.settings.trustedProxies ?? false,
    frameworkErrors: answerFailure,
  });
  app.addHook('onRequest', addSecurityHeaders);
  await app.register(multipart);
  acceptEmptyJson(app);
  drainOnClose(app);
  app.decorateRequest('actionContext', null);
  app.addHook('onResponse', logAnswer);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  for (const setUp of await loadFeatures('setUp.js')) {
    await setUp(app, services);
  }
  for (const route of await loadRoutes()) {
    addRoute(app, services, route);
  }
  return app;
}
