import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import {sql} from '../../db/sql.js';

// Keyboards compose the same Hindi letter in different ways.
const normalised = password => password.normalize('NFKC');

/** The library's default is argon2id. */
export const hashPassword = password => hash(normalised(password));

let nobodysHash;

/** Takes as long for an account that does not exist as for one that does. */
export async function isPassword(password, passwordHash) {
  nobodysHash ??= hashPassword(randomUUID());
  return verify(passwordHash ?? (await nobodysHash), normalised(password));
}

export const savePasswordHash = ({db}, employeeId, passwordHash) =>
  db.run(sql`
    insert into accounts (employee_id, password_hash) values (${employeeId}, ${passwordHash})
    on conflict (employee_id) do update set password_hash = excluded.password_hash`);
