import {fileAdapter} from '../../services/fileAdapter';
import {recordsChanged} from '../slices/connection';
import {itemRefused, itemRemoved, selectWaitingItems} from '../slices/outbox';
import {callServer} from './callServer';

const sendItem =
  item =>
  async (dispatch, getState, {services}) => {
    const staged = (item.body.attachmentIds ?? []).flatMap(
      id => getState().outbox.files[id] ?? [],
    );
    for (const file of staged) {
      const adapter = fileAdapter(services.files, {
        file,
        fields: {id: file.id, name: file.name},
      });
      const upload = await dispatch(
        callServer({method: 'POST', url: '/attachments', adapter}),
      );
      if (upload.error) {
        return upload;
      }
    }
    return dispatch(
      callServer({
        method: 'POST',
        url: item.url,
        data: {...item.body, id: item.id},
      }),
    );
  };

async function sendWaitingItems(dispatch, getState) {
  for (;;) {
    const [item] = selectWaitingItems(getState());
    if (!item) {
      return;
    }
    const {error} = await dispatch(sendItem(item));
    if (error && !error.refused) {
      // It may have arrived. Its id makes sending it again harmless.
      return;
    }
    dispatch(
      error ? itemRefused({id: item.id, refusal: error}) : itemRemoved(item.id),
    );
    dispatch(recordsChanged());
  }
}

/** Sends the signed-in employee's waiting items in order. Callers share the run that is under way. */
export const sendOutbox = () => (dispatch, getState, shared) => {
  shared.outboxRun ??= sendWaitingItems(dispatch, getState).finally(() => {
    shared.outboxRun = null;
  });
  return shared.outboxRun;
};
