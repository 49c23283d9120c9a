// Forked by Jest, which cannot load the server's ES modules itself. It tells its
// parent its address and each SMS, and cleans up when the parent lets go.
import {loadSamples} from '../../dev/samples/index.js';
import {startTestServer} from './testServer.js';

const server = await startTestServer({onMessage: sms => process.send(sms)});
process.on('disconnect', server.stop);
await server.db.transaction(db => loadSamples({...server, db}));
process.send({url: await server.listen()});
