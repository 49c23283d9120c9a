import {readdirSync} from 'node:fs';
import {HOUR_MS} from '@sevabahi/rules/dates.js';
import {createContext} from '../../server/context.js';
import {
  hashPassword,
  savePasswordHash,
} from '../../server/features/accounts/passwords.js';
import {createFirstAdmin} from '../../server/features/records/firstAdmin.js';
import {FEATURED, PEOPLE, SAMPLE_PASSWORD} from './people.js';

const STEPS = new URL('steps/', import.meta.url);

export const SAMPLE_LOGINS = Object.entries(FEATURED).map(
  ([employeeCode, about]) => ({
    employeeCode,
    about,
    fullName: PEOPLE.find(person => person.employeeCode === employeeCode)
      .fullName,
    password: SAMPLE_PASSWORD,
  }),
);

export const FIRST_ADMIN_LOGINS = SAMPLE_LOGINS.filter(
  login => login.employeeCode === 'A101',
);

export async function loadFirstAdmin(services) {
  const context = createContext(services);
  const admin = await createFirstAdmin(context, {
    ...FIRST_ADMIN_LOGINS[0],
    mobile: '9000000101',
    officeName: 'Head Office',
    dateOfBirth: '1980-01-15',
    joiningDate: '2005-07-01',
  });
  await savePasswordHash(
    context,
    admin.id,
    await hashPassword(SAMPLE_PASSWORD),
  );
}

/**
 * Runs each file of steps/ in order, through the server's own actions. A step gets
 * the department so far: `today`, `offices` by key, `people` by code, and
 * `as(code, daysAgo)`, the context of that person acting that long ago.
 */
export async function loadSamples(services) {
  const {now, today} = createContext(services);
  const people = {};
  function as(code, daysAgo = 0) {
    const person = people[code];
    const actor = person && {
      ...person,
      officerOf: person.role === 'officer' ? [person.officeId] : [],
    };
    return createContext(
      {...services, clock: {now: () => new Date(now - daysAgo * 24 * HOUR_MS)}},
      actor,
    );
  }
  const department = {today, offices: {}, people, as};
  for (const file of readdirSync(STEPS).sort()) {
    const {default: step} = await import(new URL(file, STEPS).href);
    await step(department);
  }
}
