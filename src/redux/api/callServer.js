import {isUnreachable} from '../../services/httpClient';
import {reachabilityLearned, selectReachable} from '../slices/connection';

/** The one way to the server. It gives {data} or {error}, and notes whether the server answered. */
export const callServer =
  request =>
  async (dispatch, getState, {http}) => {
    const result = await http(request).then(
      data => ({data}),
      error => ({error}),
    );
    const reachable = !isUnreachable(result.error);
    if (reachable !== selectReachable(getState())) {
      dispatch(reachabilityLearned(reachable));
    }
    return result;
  };
