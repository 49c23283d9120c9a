import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {Refusal} from '@sevabahi/rules/Refusal.js';
import {createClock} from '../support/clock.js';
import {createAccounts} from './accounts.js';
import {ROUTES} from './routes.js';

const ID = /[0-9a-f-]{36}/;
const LISTS = [
  'employees',
  'events',
  'ledger',
  'applications',
  'paySlips',
  'submissions',
  'pensionCases',
  'attachments',
];

async function readBody(request) {
  const type = request.headers['content-type'] ?? '';
  const sent = new Response(await buffer(request), {
    headers: {'content-type': type},
  });
  if (type.startsWith('multipart/')) {
    return Object.fromEntries(await sent.formData());
  }
  return type.includes('json') ? sent.json() : sent.text();
}

async function reply(response, {status, body}) {
  const content =
    body instanceof Blob
      ? body
      : new Blob([JSON.stringify(body)], {type: 'application/json'});
  response.writeHead(status, {
    'content-type': content.type,
    'content-length': content.size,
    connection: 'close',
  });
  response.end(Buffer.from(await content.arrayBuffer()));
}

/**
 * The server's main calls, in memory, on a local port. `tables` holds its records and
 * `calls` what it was asked. `interfere(route, fault, times)` hands that route's next
 * calls to a function from faults.js, and settles when the first of them arrives.
 */
export async function startFakeServer() {
  const clock = createClock();
  const tables = {
    ...Object.fromEntries(LISTS.map(name => [name, []])),
    contents: new Map(),
  };
  const {publicRoutes, authenticate, ...accounts} = createAccounts(
    tables.employees,
    clock,
  );
  const calls = [];
  const faults = new Map();

  async function carryOut({route, headers, ...call}) {
    try {
      if (publicRoutes[route]) {
        return {status: 200, body: publicRoutes[route](call.body)};
      }
      const actor = authenticate(headers);
      if (!ROUTES[route]) {
        throw new Refusal('not_found');
      }
      const today = clock.now().toISOString().slice(0, 10);
      const body = await ROUTES[route]({...call, tables, actor, today});
      return {status: /^POST \/[\w-]+$/.test(route) ? 201 : 200, body};
    } catch (error) {
      if (error instanceof Refusal) {
        return {status: error.status, body: error};
      }
      throw error;
    }
  }

  const server = createServer(async (request, response) => {
    const {pathname, searchParams} = new URL(request.url, 'http://localhost');
    const call = {
      route: `${request.method} ${pathname.replace(ID, ':id')}`,
      id: ID.exec(pathname)?.[0],
      query: Object.fromEntries(searchParams),
      headers: request.headers,
      body: await readBody(request),
    };
    calls.push(call);
    const fault = faults.get(call.route);
    const answer = await (fault && fault.times-- > 0
      ? fault.run(() => carryOut(call))
      : carryOut(call));
    return answer ? reply(response, answer) : response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...accounts,
    url: `http://127.0.0.1:${server.address().port}`,
    clock,
    tables,
    calls,
    addEmployee({leave: {EL = 0} = {}, ...fields} = {}) {
      const employee = {
        id: randomUUID(),
        employeeCode: `F${tables.employees.length}`,
        role: 'employee',
        status: 'active',
        officeId: 'office',
        joiningDate: '2005-07-01',
        retirementDate: '2040-01-31',
        ...fields,
      };
      tables.employees.push(employee);
      tables.ledger.push({
        employeeId: employee.id,
        leaveCode: 'EL',
        change: EL,
      });
      return employee;
    },
    interfere: (route, fault, times = 1) =>
      new Promise(arrived => {
        const run = proceed => {
          arrived();
          return fault(proceed);
        };
        faults.set(route, {run, times});
      }),
    mend: route => faults.delete(route),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
