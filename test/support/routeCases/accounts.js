import {randomUUID} from 'node:crypto';
import {
  hashPassword,
  savePasswordHash,
} from '../../../server/features/accounts/passwords.js';
import {EVERYONE, PUBLIC} from './reach.js';

const open = body => ({allow: PUBLIC, request: () => ({body})});
const challengeId = randomUUID();

export default {
  'GET /health': {allow: PUBLIC},
  'POST /auth/login': open({employeeCode: 'X1', password: 'not the password'}),
  'POST /auth/otp': open({challengeId, code: '123456'}),
  'POST /auth/resend': open({challengeId}),
  'POST /auth/password/request': open({
    employeeCode: 'X1',
    dateOfBirth: '1980-01-15',
  }),
  'POST /auth/password': open({
    challengeId,
    code: '123456',
    password: 'a long password',
  }),
  'POST /auth/password/change': {
    allow: EVERYONE,
    async request({world, caller}) {
      const currentPassword = 'the old password';
      await savePasswordHash(
        world,
        caller.id,
        await hashPassword(currentPassword),
      );
      return {body: {currentPassword, password: 'a long password'}};
    },
  },
  'POST /auth/logout': {allow: EVERYONE},
  'GET /me': {allow: EVERYONE},
};
