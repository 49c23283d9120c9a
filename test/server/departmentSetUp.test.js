import assert from 'node:assert/strict';
import {test} from 'node:test';
import {edit} from '../support/orders.js';
import {createWorld} from '../support/world.js';

const {admin, officer} = await createWorld();
const readAttention = () => admin.get('/admin/attention');

test('lacksStaff is true only while every employee is an administrator', async () => {
  assert.equal((await readAttention()).lacksStaff, false);
  await edit(admin, 'employees', officer, {role: 'admin'});
  assert.equal((await readAttention()).lacksStaff, true);
});

test('lacksDearnessRate is true until a rate is in force today', async () => {
  const addRate = fromDate =>
    admin.post('/admin/rates', {
      name: 'dearnessAllowance',
      fromDate,
      value: 58,
    });
  await addRate('2027-01-08');
  assert.equal((await readAttention()).lacksDearnessRate, true);
  await addRate('2027-01-07');
  assert.equal((await readAttention()).lacksDearnessRate, false);
});
