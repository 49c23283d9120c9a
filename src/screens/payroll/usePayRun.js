import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useAction} from '../../hooks/useAction';
import {useAdminJob} from '../../hooks/useAdminJob';

/**
 * Previews a run when its screen opens; `start(false)` posts it. `report` is the
 * latest answer, whether it came at once or from a job, whose progress is `share`.
 */
export function usePayRun(month, officeId) {
  const action = useAction();
  const [{preview, answer}, setAttempt] = useState({preview: true});
  const jobId = answer?.jobId;
  const job = useAdminJob(jobId);

  async function start(asPreview) {
    setAttempt({preview: asPreview});
    const url = `/admin/pay-runs?preview=${asPreview}`;
    setAttempt({
      preview: asPreview,
      answer: await action.run(url, {month, officeId}),
    });
  }

  // The administrator goes off to mend an exception. A small preview is cheap to redo on return.
  const previewAgain = useEffectEvent(() => {
    if (preview && !jobId && !action.busy) {
      start(true);
    }
  });
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) {
      previewAgain();
    }
  }, [focused]);

  return {
    preview,
    start,
    report: jobId ? job.result : answer,
    failure: action.failure ?? job.failure,
    share: jobId && job.share,
  };
}
