import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fillOnce} from '../../../dev/devDatabase.js';
import {createDatabase, dropDatabase} from '../../../dev/postgres.js';
import {buildPreview} from '../../../dev/preview/servePreview.js';
import {loadFirstAdmin, loadSamples} from '../../../dev/samples/index.js';
import {createDevServices} from '../../../dev/services.js';
import {createClock} from '../../support/clock.js';
import {newDatabaseName} from '../../support/testServer.js';

async function createTemplate(name, load) {
  await createDatabase(name);
  const services = createDevServices(name, {clock: createClock()});
  await fillOnce(services.db, db => load({...services, db})).finally(
    services.db.close,
  );
}

/** Builds the preview once, and the two databases that every test starts from a copy of. */
export default async function globalSetup() {
  const prepared = {
    builtIn: mkdtempSync(join(tmpdir(), 'sevabahi-')),
    samples: newDatabaseName(),
    empty: newDatabaseName(),
  };
  process.env.ACCEPTANCE_SETUP = JSON.stringify(prepared);
  async function tearDown() {
    rmSync(prepared.builtIn, {recursive: true});
    await dropDatabase(prepared.samples);
    await dropDatabase(prepared.empty);
  }
  const results = await Promise.allSettled([
    buildPreview(prepared.builtIn),
    createTemplate(prepared.samples, loadSamples),
    createTemplate(prepared.empty, loadFirstAdmin),
  ]);
  const failed = results.find(({status}) => status === 'rejected');
  if (failed) {
    await tearDown();
    throw failed.reason;
  }
  return tearDown;
}
