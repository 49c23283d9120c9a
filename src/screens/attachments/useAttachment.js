import {useSelector} from 'react-redux';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';

/** What is known of a file: from the phone while it is `staged` there, and otherwise from the server. */
export function useAttachment(id) {
  const {t} = useText();
  const staged = useSelector(state => state.outbox.files[id]);
  const {data, failure} = useRecord(
    staged ? null : `/attachments/${id}/details`,
  );
  return {
    file: staged ?? data ?? {name: t('attachments.unnamed')},
    loading: !staged && !data && !failure,
    staged: Boolean(staged),
  };
}
