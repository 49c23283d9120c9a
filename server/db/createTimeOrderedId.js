import {randomUUID} from 'node:crypto';
import {toTimeOrderedId} from '@sevabahi/rules/ids.js';
import {sql} from './sql.js';

// The characters of an id that hold its timestamp and its version.
const PREFIX_LENGTH = 15;

export const createTimeOrderedId = now => toTimeOrderedId(randomUUID(), now);

/** Like `createTimeOrderedId`, as an SQL value that differs in each row. */
export const selectTimeOrderedId = now =>
  sql`overlay(gen_random_uuid()::text placing ${createTimeOrderedId(now).slice(0, PREFIX_LENGTH)} from 1)::uuid`;
