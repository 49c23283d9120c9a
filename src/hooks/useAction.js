import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {callServer} from '../redux/api/callServer';
import {recordsChanged, selectReachable} from '../redux/slices/connection';

/**
 * An action that needs a connection. `run(url, body, method)` gives the server's
 * answer, or nothing when it failed; `failure` then says why.
 */
export function useAction() {
  const dispatch = useDispatch();
  const reachable = useSelector(selectReachable);
  const [{busy, failure}, setProgress] = useState({});

  async function run(url, body = {}, method = 'POST') {
    setProgress({busy: true});
    const {data, error} = await dispatch(callServer({url, method, data: body}));
    setProgress({failure: error});
    // A refusal, too, can mean that the screen is out of date.
    if (!error || error.refused) {
      dispatch(recordsChanged());
    }
    return data;
  }

  return {
    run,
    busy,
    failure,
    offline: !reachable,
    clearFailure: () => failure && setProgress({}),
  };
}
