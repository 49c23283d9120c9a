import {actingRole} from '@sevabahi/rules/access.js';
import {checkForm, readForm} from '@sevabahi/rules/forms/checkForm.js';
import {UUID} from '@sevabahi/rules/forms/fields.js';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {createContext} from '../context.js';
import {JsonText} from '../db/jsonText.js';
import {limitRate} from '../db/rateLimit.js';
import {authenticate} from '../features/accounts/sessions.js';
import {ANYONE} from './access.js';

const bearerToken = request =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

async function admit(route, request, prefetch) {
  const context = request.actionContext;
  if (route.access !== ANYONE) {
    const background = route.background || 'x-background' in request.headers;
    context.actor = await authenticate(context, bearerToken(request), {
      background,
      prefetch,
    });
    if (!route.access.includes(actingRole(context.actor))) {
      throw new Refusal('forbidden');
    }
  }
  if (route.rateLimit) {
    await limitRate(
      context,
      `${route.rateLimit.name}:${context.actor?.id ?? request.ip}`,
      route.rateLimit,
    );
  }
}

/** Admits the caller in the statement that reads the route's `prefetch`, and returns the request's input. */
async function admitWithPrefetch(route, request, readInput) {
  let input;
  let prefetch;
  try {
    input = readInput(request);
    prefetch = route.prefetch(request.actionContext, input);
  } catch (error) {
    // A 401 or a 403 takes precedence over invalid input, as on any other route.
    await admit(route, request);
    throw error;
  }
  await admit(route, request, prefetch);
  return input;
}

function readParams(schema, params) {
  const {value, problems} = checkForm(schema, {...params});
  if (problems) {
    throw new Refusal('not_found');
  }
  return value;
}

// Nearly every route with a parameter has this one, which is not worth a yup validation.
function readIdParam(params) {
  const id = params.id.toLowerCase();
  if (!UUID.test(id)) {
    throw new Refusal('not_found');
  }
  return {id};
}

function createParamsReader(schema, url) {
  if (schema) {
    return params => readParams(schema, params);
  }
  return url.includes(':id') ? readIdParam : () => ({});
}

/** Every phone asks for a list's first page with the same URL, so the last result is reused. */
function createQueryReader(schema) {
  let last;
  return ({url, query}) => {
    if (last?.url !== url) {
      last = {url, value: readForm(schema, {...query})};
    }
    return {...last.value};
  };
}

/**
 * Serves one route that a feature declares:
 *
 *   route       'POST /applications/:id/cancel'
 *   access      who may call it (access.js)
 *   params, query, body   yup forms; `:id` is a uuid unless `params` says otherwise
 *   status      of a success, 200 by default
 *   background  true when a call does not keep the session alive
 *   rateLimit   {name, most, windowMs}, for each employee, or each address before sign-in
 *   prefetch    (context, {params, query, body}) => a SELECT of one row, which may use SESSION_ACTOR.
 *               It is read with the session, to save a round trip, into `context.prefetched`
 *   options     further Fastify route options
 *   handle      (context, {params, query, body, request, reply}) => the answer
 */
export function addRoute(app, services, route) {
  if (!route.access) {
    throw new Error(`${route.route} must say who may call it`);
  }
  const [method, url] = route.route.split(' ');
  const readRouteParams = createParamsReader(route.params, url);
  const readQuery = route.query && createQueryReader(route.query);
  const readInput = request => ({
    params: readRouteParams(request.params),
    query: readQuery?.(request),
    body: route.body && readForm(route.body, request.body ?? {}),
  });
  app.route({
    ...route.options,
    method,
    url,
    // Before the body is read, so that a stranger's upload costs nothing.
    async onRequest(request) {
      request.actionContext = createContext(services);
      if (!route.prefetch) {
        await admit(route, request);
      }
    },
    async handler(request, reply) {
      const {params, query, body} = route.prefetch
        ? await admitWithPrefetch(route, request, readInput)
        : readInput(request);
      reply.code(route.status ?? 200);
      const answer = await route.handle(request.actionContext, {
        params,
        query,
        body,
        request,
        reply,
      });
      if (answer instanceof JsonText) {
        reply.type('application/json; charset=utf-8');
        return answer.text;
      }
      return answer ?? {};
    },
  });
}
