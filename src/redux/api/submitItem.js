import {selectReachable} from '../slices/connection';
import {itemSaved, itemTakenBack} from '../slices/outbox';
import {writeOutbox} from '../storage/outboxRows';
import {sendOutbox} from './sendOutbox';

// With the server already out of reach, nobody should sit through a timeout to hear that their form is saved.
const OFFLINE_WAIT_MS = 2000;

/**
 * Hands a finished form to the outbox. Gives {} when it arrived, {failure} when it is
 * a draft again, and {waitingFor} only when it is on disk and will go by itself.
 */
export const submitItem = item => async (dispatch, getState) => {
  dispatch(itemSaved({...item, status: 'waiting'}));
  const sent = dispatch(sendOutbox({asked: true}));
  // A phone that is too full to store the form may still manage to send it.
  const mayLeave =
    !selectReachable(getState()) && (await dispatch(writeOutbox()));
  await (mayLeave
    ? Promise.race([
        sent,
        new Promise(resolve => setTimeout(resolve, OFFLINE_WAIT_MS)),
      ])
    : sent);
  const onDisk = await dispatch(writeOutbox());

  const state = getState();
  const left = state.outbox.items.find(({id}) => id === item.id);
  if (!left || left.refusal) {
    return {failure: left?.refusal};
  }
  if (!onDisk) {
    dispatch(itemTakenBack({id: item.id}));
    return {failure: {code: 'not_stored'}};
  }
  if (state.session.employeeId !== item.ownerId) {
    return {waitingFor: 'signIn'};
  }
  return {waitingFor: selectReachable(state) ? 'server' : 'connection'};
};
