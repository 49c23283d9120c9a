import {useState} from 'react';
import {useList} from './useRead';

/** A list searched as you type: `search` is for a SearchField, the rest for a PagedList. */
export function useSearch(url, params) {
  const [searchText, setSearchText] = useState('');
  const q = searchText.trim() || undefined;
  return {
    list: useList(url, {params: {...params, q}}),
    search: {value: searchText, onChange: setSearchText},
    onClearFilter: q && (() => setSearchText('')),
  };
}
