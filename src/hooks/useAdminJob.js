import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {callServer} from '../redux/api/callServer';
import {recordsChanged} from '../redux/slices/connection';

const POLL_MS = 1000;

/**
 * Follows a long job on the server: {running, share, result, failure}, with `share`
 * from 0 to 1. It keeps asking through a lost connection, and marks every read
 * stale when the job ends. Without a `jobId` it does nothing.
 */
export function useAdminJob(jobId) {
  const dispatch = useDispatch();
  const [latest, setLatest] = useState();

  useEffect(() => {
    if (!jobId) {
      return;
    }
    let timer;
    let following = true;
    async function poll() {
      const {data, error} = await dispatch(
        callServer({url: `/admin/jobs/${jobId}`}),
      );
      if (!following) {
        return;
      }
      const job = error?.refused ? {id: jobId, failure: error} : data;
      if (job) {
        setLatest(job);
      }
      if (job?.result || job?.failure) {
        dispatch(recordsChanged());
      } else {
        timer = setTimeout(poll, POLL_MS);
      }
    }
    poll();
    return () => {
      following = false;
      clearTimeout(timer);
    };
  }, [dispatch, jobId]);

  const {done, total, result, failure} =
    jobId && latest?.id === jobId ? latest : {};
  return {
    running: Boolean(jobId) && !result && !failure,
    share: total ? done / total : 0,
    result: result ?? undefined,
    failure: failure ?? undefined,
  };
}
