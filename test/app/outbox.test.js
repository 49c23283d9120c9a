import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {sendOutbox} from '../../src/redux/api/sendOutbox';
import {itemSaved, selectOwnItems} from '../../src/redux/slices/outbox';
import {signedIn} from '../../src/redux/slices/session';
import {createStore} from '../../src/redux/store/createStore';

test('the outbox resends a lost item under its id, and keeps a refused one as a draft', async () => {
  const received = [];
  const server = createServer(async (request, response) => {
    const {id} = await json(request);
    received.push(id);
    if (received.length === 1) {
      return request.socket.destroy();
    }
    const refused = id === 'refused';
    response.writeHead(refused ? 422 : 201, {
      'content-type': 'application/json',
      connection: 'close',
    });
    response.end(
      JSON.stringify(refused ? {code: 'insufficient_balance'} : {id}),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const storage = {
    getAllKeys: async () => [],
    removeItem: async () => {},
    getItem: async () => null,
    setItem: async () => {},
  };
  const store = createStore({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    storage,
    files: {stagedIds: async () => [], clearDownloads: async () => {}},
  });
  await new Promise(restored =>
    store.subscribe(() => store.getState().restored && restored()),
  );
  store.dispatch(signedIn({token: 'token', employeeId: 'me'}));
  for (const [id, ownerId] of [
    ['lost', 'me'],
    ['refused', 'me'],
    ['theirs', 'other'],
    ['last', 'me'],
  ]) {
    store.dispatch(
      itemSaved({
        id,
        ownerId,
        url: '/leave-applications',
        body: {},
        status: 'waiting',
      }),
    );
  }

  await store.dispatch(sendOutbox());
  expect(selectOwnItems(store.getState())).toHaveLength(3);
  await Promise.all([
    store.dispatch(sendOutbox()),
    store.dispatch(sendOutbox()),
  ]);
  server.close();

  expect(received).toEqual(['lost', 'lost', 'refused', 'last']);
  expect(selectOwnItems(store.getState())).toMatchObject([
    {id: 'refused', status: 'draft', refusal: {code: 'insufficient_balance'}},
  ]);
});
