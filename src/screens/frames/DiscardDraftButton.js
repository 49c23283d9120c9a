import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Box} from '../../components/basics';
import IconButton from '../../components/buttons/IconButton';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {TOUCH_SIZE} from '../../constants/theme';
import {itemRemoved, selectOwnItem} from '../../redux/slices/outbox';
import {useText} from '../../translations/useText';

export default function DiscardDraftButton({draftId}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {t} = useText();
  const [asking, setAsking] = useState(false);
  const isSaved = useSelector(
    state => selectOwnItem(state, draftId)?.status === 'draft',
  );
  function discard() {
    dispatch(itemRemoved(draftId));
    navigation.goBack();
  }
  return (
    <Box width={TOUCH_SIZE}>
      {isSaved && (
        <IconButton
          icon="trash-can-outline"
          label={t('outbox.discardDraft')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('outbox.discardTitle')}
          body={t('outbox.discardBody')}
          confirmLabel={t('common.discard')}
          onConfirm={discard}
          onCancel={() => setAsking(false)}
        />
      )}
    </Box>
  );
}
