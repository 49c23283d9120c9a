import assert from 'node:assert/strict';
import {test} from 'node:test';
import {checkForm} from '@sevabahi/rules/forms/checkForm.js';
import {form, number, text} from '@sevabahi/rules/forms/fields.js';
import {employeeForm} from '@sevabahi/rules/forms/records.js';

function read(field, typed) {
  const {value, problems} = checkForm(form({field}), {field: typed});
  return problems ? problems.field.code : value.field;
}

test('numbers are read as people type them, or refused', () => {
  const amount = number(-1e7, 1e7).required();
  const cases = [
    ['1,23,100', 123100],
    [' 123,100 ', 123100],
    ['१२', 12],
    ['−2.5', -2.5],
    ['2,5', 'invalid_number'],
    ['1e3', 'invalid_number'],
    [[1], 'invalid_number'],
    [true, 'invalid_number'],
    ['', 'required'],
  ];
  for (const [typed, expected] of cases) {
    assert.equal(read(amount, typed), expected, String(typed));
  }
});

test('text is trimmed and kept, unless it cannot be stored', () => {
  assert.equal(read(text(), '  छुट्टी 🙏 <b>\n"x" '), 'छुट्टी 🙏 <b>\n"x"');
  assert.equal(read(text(), 'a\u0000b'), 'invalid_text');
  assert.equal(read(text(), 'a\ud800'), 'invalid_text');
  assert.equal(read(text().required(), '   '), 'required');
  assert.equal(read(text(), 4512), 'invalid_value');
});

test('a mobile number may carry its country code and spaces', () => {
  for (const typed of ['+91 98765 43210', '098765-43210', '919876543210']) {
    assert.equal(read(employeeForm.fields.mobile, typed), '9876543210');
  }
  assert.equal(read(employeeForm.fields.mobile, '9198765432'), '9198765432');
  assert.equal(read(employeeForm.fields.mobile, '12345'), 'invalid_mobile');
});
