import {OFFICERS} from './reach.js';

export default {
  'GET /inbox': {allow: OFFICERS},
  'GET /inbox/referred': {allow: OFFICERS},
};
