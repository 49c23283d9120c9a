import {randomUUID} from 'node:crypto';
import {toTimeOrderedId} from '@sevabahi/rules/ids.js';

export const createTimeOrderedId = now => toTimeOrderedId(randomUUID(), now);
