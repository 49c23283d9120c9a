import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {itemRemoved, selectOwnItem} from '../../redux/slices/outbox';
import {useText} from '../../translations/useText';

/** Discards a draft after a question: call `ask`, and render `dialog`. */
export function useDiscard(draftId, onDiscarded) {
  const dispatch = useDispatch();
  const {t} = useText();
  const [asking, setAsking] = useState(false);
  const canDiscard = useSelector(
    state => selectOwnItem(state, draftId)?.status === 'draft',
  );
  function discard() {
    dispatch(itemRemoved(draftId));
    onDiscarded?.();
  }
  return {
    canDiscard,
    ask: () => setAsking(true),
    dialog: asking && (
      <ConfirmDialog
        icon="trash-can-outline"
        title={t('outbox.discardTitle')}
        body={t('outbox.discardBody')}
        confirmLabel={t('common.discard')}
        onConfirm={discard}
        onCancel={() => setAsking(false)}
      />
    ),
  };
}
