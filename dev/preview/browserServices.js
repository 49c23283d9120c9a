import {createPollingNotifier} from '../standIns/pollingNotifier.js';
import {isAirplaneMode, onAirplaneMode} from './airplaneMode.js';
import {browserFiles} from './browserFiles.js';

const storage = {
  getAllKeys: async () => Object.keys(localStorage),
  removeItem: async key => localStorage.removeItem(key),
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

const connectivity = {
  subscribe(onChange) {
    const report = () =>
      onChange(navigator.onLine && !isAirplaneMode(document.cookie));
    const listening = new AbortController();
    for (const event of ['online', 'offline']) {
      addEventListener(event, report, {signal: listening.signal});
    }
    listening.signal.onabort = onAirplaneMode(report);
    // As on a phone, a listener hears the present state first.
    report();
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
