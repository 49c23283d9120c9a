import {test} from 'node:test';
import {loanFields} from '../support/pay.js';
import {addRetiring, submitPapers, tryPapers} from '../support/pension.js';
import {assertRefused, createWorld} from '../support/world.js';

const world = await createWorld();

test('an application cannot reuse the server-generated id of a pension case', async () => {
  const {id} = await submitPapers(await addRetiring(world));
  const response = await world.officer.send('POST', '/loan-applications', {
    ...loanFields(),
    id,
  });
  assertRefused(response, 409, 'id_reused');
});

test('a pension case cannot reuse the server-generated id of an application', async () => {
  const {id} = await world.officer.post('/loan-applications', loanFields());
  const response = await tryPapers(await addRetiring(world), {id});
  assertRefused(response, 409, 'id_reused');
});
