import assert from 'node:assert/strict';
import {test} from 'node:test';
import {checkForm} from '@sevabahi/rules/forms/checkForm.js';
import {pensionPapersForm} from '@sevabahi/rules/forms/pension.js';
import {BANK_ACCOUNT, papers, SPOUSE} from '../support/pension.js';

const FORM = pensionPapersForm({today: '2027-01-07', commutationLimit: 40});
const check = fields => checkForm(FORM, papers(fields));
const nominee = fields => ({nominees: [{...SPOUSE, ...fields}]});
const bank = fields => ({bankAccount: {...BANK_ACCOUNT, ...fields}});

test('each fault in the papers has its own message', () => {
  for (const [fields, ...codes] of [
    [{nominees: []}, 'too_few'],
    [{nominees: [null]}, 'required'],
    [nominee({sharePercent: 99}), 'shares_not_100'],
    [nominee({dateOfBirth: '2009-01-07'})],
    [nominee({dateOfBirth: '2009-01-08'}), 'guardian_required'],
    [
      nominee({dateOfBirth: '2027-01-08', guardianName: 'Asha'}),
      'born_in_future',
    ],
    [bank({accountNumber: '12345678'}), 'invalid_account_number'],
    [bank({accountNumber: '1'.repeat(19)}), 'invalid_account_number'],
    // A number may already have lost its leading zeros.
    [bank({accountNumber: 123456789}), 'invalid_value'],
    [bank({ifsc: 'SBINO001234'}), 'invalid_ifsc'],
    [{commutePercent: 41}, 'too_big'],
    [{declarationAccepted: false}, 'declaration_required'],
    [{declarationAccepted: undefined}, 'declaration_required'],
  ]) {
    assert.deepEqual(
      Object.values(check(fields).problems ?? {}).map(({code}) => code),
      codes,
      JSON.stringify(fields),
    );
  }
});

test('bank details may be typed as a passbook prints them', () => {
  const {value} = check(
    bank({accountNumber: '००12 3456-789', ifsc: 'sbin 0001234'}),
  );
  assert.deepEqual(value.bankAccount, {
    ...BANK_ACCOUNT,
    accountNumber: '00123456789',
  });
});
