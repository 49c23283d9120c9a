import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import {sql} from '../../db/sql.js';
import {createSerialQueue} from '../../serialQueue.js';

// A hash takes 19 MB and a whole core, and most cores have a process of their own.
const enqueueHashing = createSerialQueue();

// Keyboards compose the same Hindi letter in different ways.
const normalised = password => password.normalize('NFKC');

/** The library's default is argon2id. */
export const hashPassword = password =>
  enqueueHashing(() => hash(normalised(password)));

let nobodysHash;

/** Takes as long for an account that does not exist as for one that does. */
export async function isPassword(password, passwordHash) {
  nobodysHash ??= hashPassword(randomUUID());
  const expectedHash = passwordHash ?? (await nobodysHash);
  return enqueueHashing(() => verify(expectedHash, normalised(password)));
}

export const savePasswordHash = ({db}, employeeId, passwordHash) =>
  db.run(sql`
    insert into accounts (employee_id, password_hash) values (${employeeId}, ${passwordHash})
    on conflict (employee_id) do update set password_hash = excluded.password_hash`);
