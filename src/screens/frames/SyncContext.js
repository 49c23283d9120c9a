import {createContext} from 'react';

/** What `useSync` gives. Before sign-in there is nothing to sync. */
export const SyncContext = createContext({reachable: true});
