import {randomUUID} from 'node:crypto';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {sendOutbox} from '../../../src/redux/api/sendOutbox';
import {submitItem} from '../../../src/redux/api/submitItem';
import {
  fileStaged,
  itemSaved,
  selectOwnItems,
} from '../../../src/redux/slices/outbox';
import {signedIn} from '../../../src/redux/slices/session';
import {writeCache} from '../../../src/redux/storage/cacheRows';
import {writeOutbox} from '../../../src/redux/storage/outboxRows';
import {createStore} from '../../../src/redux/store/createStore';
import {startFakeServer} from '../../fake/fakeServer';
import {nativeBlobUtil, nativeFs} from './nativeFiles';

/** The calls named in `failing` fail, when they concern the outbox. */
function storageOf(rows, failing) {
  const calls = {
    getAllKeys: () => [...rows.keys()],
    getItem: key => rows.get(key) ?? null,
    setItem: (key, text) => void rows.set(key, text),
    removeItem: key => void rows.delete(key),
  };
  const fallible = name => async (key, text) => {
    if (failing.has(name) && (!key || key.includes('outbox'))) {
      throw new Error('disk I/O error');
    }
    return calls[name](key, text);
  };
  return Object.fromEntries(
    Object.keys(calls).map(name => [name, fallible(name)]),
  );
}

/** The app's store and the phone's file service, over stand-ins for the native code. */
class Handset {
  rows = new Map();
  failing = new Set();
  root = fs.mkdtempSync(join(tmpdir(), 'sevabahi phone '));

  constructor(server) {
    this.server = server;
  }

  get folders() {
    return {
      documents: join(this.root, 'Documents'),
      caches: join(this.root, 'Caches'),
    };
  }

  /** Starts the app. The one that ran before can no longer write. */
  async launch(platform = 'android') {
    // The file library reads its folders once, when it loads.
    jest.resetModules();
    const {
      NativeModules,
      DeviceEventEmitter,
      Platform,
    } = require('react-native');
    const emit = (...event) => DeviceEventEmitter.emit(...event);
    Platform.OS = platform;
    this.native = Object.assign(NativeModules, {
      ReactNativeFs: nativeFs(this.folders),
      ReactNativeBlobUtil: nativeBlobUtil(this.folders, emit, platform),
      ImagePicker: {launchCamera: jest.fn(), launchImageLibrary: jest.fn()},
      RNDocumentPicker: {pick: jest.fn(), keepLocalCopy: jest.fn()},
      RNDocumentViewer: {viewDocument: jest.fn(async () => null)},
      RNShare: {
        getConstants: () => ({}),
        isBase64File: async () => false,
        open: jest.fn(),
      },
    });
    this.files = require('../../../src/services/device/files').files;

    const rows = (this.rows = new Map(this.rows));
    const store = (this.store = createStore({
      serverUrl: this.server.url,
      files: this.files,
      storage: storageOf(rows, this.failing),
    }));
    await new Promise(restored =>
      store.subscribe(() => store.getState().restored && restored()),
    );
  }

  /** Lets writes finish, then launches again and signs `employee` in. */
  async restart(employee) {
    await this.settle();
    await this.launch();
    this.signIn(employee);
  }

  settle = () => Promise.all([writeOutbox(), writeCache()].map(this.dispatch));
  dispatch = action => this.store.dispatch(action);
  select = (selector, ...given) => selector(this.store.getState(), ...given);
  unsent = () => this.select(selectOwnItems);
  send = options => this.dispatch(sendOutbox(options));
  signIn = employee =>
    this.dispatch(signedIn(this.server.startSession(employee)));

  itemOf = (url, values) => ({
    id: randomUUID(),
    ownerId: this.store.getState().session.employeeId,
    form: 'Form',
    params: {},
    url,
    values,
    body: values,
    savedAt: Date.now(),
  });

  /** Submits a form, as its button does. */
  submit = (...form) => this.dispatch(submitItem(this.itemOf(...form)));

  /** Leaves a form waiting, as if it was submitted with no network. Gives its id. */
  queue = (...form) =>
    this.dispatch(itemSaved({...this.itemOf(...form), status: 'waiting'}))
      .payload.id;

  /** Puts a file in the cache folder, as a picker does, and gives its address. */
  cacheFile(name, content) {
    const folder = join(this.folders.caches, randomUUID());
    fs.mkdirSync(folder, {recursive: true});
    fs.writeFileSync(join(folder, name), content);
    return pathToFileURL(join(folder, name)).href;
  }

  /** Has the document picker answer with this file, of which it knows as little as it may. */
  offerDocument(name, content) {
    const {pick, keepLocalCopy} = this.native.RNDocumentPicker;
    pick.mockResolvedValue([
      {
        uri: 'content://downloads/7',
        name,
        type: null,
        nativeType: null,
        size: null,
        error: null,
      },
    ]);
    keepLocalCopy.mockImplementation(async ({files: [{uri, fileName}]}) => [
      {
        status: 'success',
        sourceUri: uri,
        localUri: this.cacheFile(fileName, content),
      },
    ]);
  }

  async attach(name, content) {
    this.offerDocument(name, content);
    return this.dispatch(fileStaged(await this.files.pick('pdf'))).payload.id;
  }
}

/** Gives each test of a file a new `server`, an `employee`, and the `phone` on which they are signed in. */
export function eachWithHandset(take) {
  let phone;
  beforeEach(async () => {
    // Time runs as usual, and a test can also jump it forward.
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate'],
    });
    const server = await startFakeServer();
    const employee = server.addEmployee({leave: {EL: 2}});
    phone = new Handset(server);
    await phone.launch();
    phone.signIn(employee);
    take({server, employee, phone});
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
    phone.server.stop();
    fs.rmSync(phone.root, {recursive: true});
  });
}
