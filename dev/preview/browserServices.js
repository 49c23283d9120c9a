import {createPollingNotifier} from '../standIns/pollingNotifier.js';
import {browserFiles} from './browserFiles.js';

const storage = {
  getAllKeys: async () => Object.keys(localStorage),
  removeItem: async key => localStorage.removeItem(key),
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

const connectivity = {
  subscribe(onChange) {
    const listening = new AbortController();
    for (const event of ['online', 'offline']) {
      addEventListener(event, () => onChange(navigator.onLine), {
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  },
};

const locale = {
  languages: () => navigator.languages.map(tag => tag.split('-')[0]),
};

/** The browser's stand-ins for the phone's services. */
export const createBrowserServices = serverUrl => ({
  serverUrl,
  storage,
  files: browserFiles,
  connectivity,
  locale,
  notifier: createPollingNotifier(),
});
