import {useEffect, useState} from 'react';
import {useList} from './useRead';

const PAUSE_MS = 200;

/** A list searched as you type: `search` is for a SearchField, the rest for a PagedList. */
export function useSearch(url, params) {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim() || undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return {
    list: useList(url, {params: {...params, q}}),
    search: {value: typed, onChange: setTyped},
    onClearFilter: q && (() => setTyped('')),
  };
}
