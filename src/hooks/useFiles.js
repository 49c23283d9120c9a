import {Refusal} from '@sevabahi/rules/Refusal.js';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '../providers/services';
import {callServer} from '../redux/api/callServer';
import {recordsChanged} from '../redux/slices/connection';
import {fileAdapter} from '../services/fileAdapter';
import {fileFailure} from '../services/fileFailure';
import {pickAttachment} from '../services/pickAttachment';

// A native library's own error means nothing to the user.
function failureOf(error) {
  if (error instanceof Error) {
    return fileFailure(error instanceof Refusal ? error.code : 'file_failed');
  }
  return error;
}

/**
 * Picks, sends, opens and shares files. Each call gives nothing when it was cancelled
 * or failed; `failure` then says why. `busy` names the call under way, and `progress`
 * runs from 0 to 1.
 */
export function useFiles() {
  const dispatch = useDispatch();
  const {files} = useServices();
  const [{busy, progress, failure}, setState] = useState({});

  const tracked =
    (verb, work) =>
    async (...given) => {
      setState({busy: verb, progress: 0});
      try {
        const result = await work(...given);
        setState({});
        return result ?? undefined;
      } catch (error) {
        setState({failure: failureOf(error)});
      }
    };

  async function call(request, transfer) {
    const onProgress = share => setState(now => ({...now, progress: share}));
    const adapter = fileAdapter(files, {...transfer, onProgress});
    const {data, error} = await dispatch(callServer({...request, adapter}));
    return error ? Promise.reject(error) : data;
  }

  return {
    busy,
    progress,
    failure,
    clearFailure: () => failure && setState({}),
    // One that stays behind is cleared at the next start.
    discard: file => files.discard(file.id).catch(() => {}),
    pick: tracked('pick', files.pick),
    pickAttachment: tracked('pick', source => pickAttachment(files, source)),
    upload: tracked('upload', async (url, file, {params} = {}) => {
      const answer = await call({method: 'POST', url, params}, {file});
      dispatch(recordsChanged());
      return answer;
    }),
    open: tracked('open', async (url, saveAs) =>
      files.open(await call({url}, {saveAs})),
    ),
    share: tracked('share', async (url, saveAs) =>
      files.share(await call({url}, {saveAs})),
    ),
  };
}
