import {fileAdapter} from '../../services/fileAdapter';
import {sendingChanged} from '../slices/connection';
import {stagedFilesOf} from '../slices/outbox';
import {callServer} from './callServer';

/** Sends an outbox item's files and then the item, and gives the failure if there was one. Every step is safe to repeat. */
export const sendItem =
  (item, {background}) =>
  async (dispatch, getState, {services}) => {
    const failureOf = async request =>
      (await dispatch(callServer({...request, background}))).error;
    const files = stagedFilesOf(item, getState().outbox.files);

    async function upload(file, place) {
      // A file that arrived on an earlier try is not sent over a poor network again.
      const absent = await failureOf({url: `/attachments/${file.id}/details`});
      if (absent?.code !== 'not_found') {
        return absent;
      }
      const onProgress = share =>
        dispatch(
          sendingChanged({
            id: item.id,
            upload: {place, count: files.length, share},
          }),
        );
      onProgress(0);
      return failureOf({
        method: 'POST',
        url: '/attachments',
        adapter: fileAdapter(services.files, {
          file,
          fields: {id: file.id, name: file.name},
          onProgress,
        }),
      });
    }

    dispatch(sendingChanged({id: item.id}));
    let failure;
    for (const [index, file] of files.entries()) {
      failure ??= await upload(file, index + 1);
    }
    failure ??= await failureOf({
      method: 'POST',
      url: item.url,
      data: {...item.body, id: item.id},
    });
    dispatch(sendingChanged(null));
    return failure;
  };
