import {useState} from 'react';
import {useUnsent} from '../outbox/UnsentCards';

/**
 * This phone's replies to a submission, oldest first, and the `draft` to go on with.
 * One given to `remember` outlasts the outbox, so that on a slow network it doesn't
 * vanish until the thread has been read again.
 */
export function useOutgoing(submissionId, draftId) {
  const [handedOver, setHandedOver] = useState([]);
  const unsent = useUnsent('Submission')
    .filter(item => item.params.id === submissionId)
    .reverse();
  const sent = handedOver
    .filter(({id}) => !unsent.some(item => item.id === id))
    .map(reply => ({...reply, status: 'sent'}));
  const drafts = unsent.filter(item => item.status === 'draft');
  return {
    outgoing: [...sent, ...unsent],
    draft: drafts.find(({id}) => id === draftId) ?? drafts[0],
    remember: reply => setHandedOver(earlier => [...earlier, reply]),
  };
}
