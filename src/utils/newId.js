import {toTimeOrderedId} from '@sevabahi/rules/ids.js';

const randomHex = length =>
  Array.from({length}, () => Math.floor(Math.random() * 16).toString(16)).join(
    '',
  );

/** A version 4 UUID. It only has to be unique, not secret, and Hermes has no crypto. */
const createRandomId = () =>
  `${randomHex(8)}-${randomHex(4)}-4${randomHex(3)}-a${randomHex(3)}-${randomHex(12)}`;

export const newId = () => toTimeOrderedId(createRandomId(), new Date());
