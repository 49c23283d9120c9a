import {flushSync} from 'react-dom';
import {settingChanged} from '../../src/redux/slices/settings';
import {findRootProps} from './reactProps.js';

/** Changes the language setting without leaving the current screen. Returns the previous setting. */
export function setLanguage(language) {
  const {store} = findRootProps(props => props.store);
  const previousLanguage = store.getState().settings.language;
  flushSync(() => store.dispatch(settingChanged({language})));
  return previousLanguage;
}
