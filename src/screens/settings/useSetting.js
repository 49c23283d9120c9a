import {useDispatch, useSelector} from 'react-redux';
import {settingChanged} from '../../redux/slices/settings';

/** One of the phone's settings, as an input's `value` and `onChange`. */
export function useSetting(name) {
  const dispatch = useDispatch();
  return {
    value: useSelector(state => state.settings[name]),
    onChange: value => dispatch(settingChanged({[name]: value})),
  };
}
