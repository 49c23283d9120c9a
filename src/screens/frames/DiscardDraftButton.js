import {useNavigation} from '@react-navigation/native';
import {Box} from '../../components/basics';
import IconButton from '../../components/buttons/IconButton';
import {TOUCH_SIZE} from '../../constants/theme';
import {useText} from '../../translations/useText';
import {useDiscard} from '../outbox/useDiscard';

export default function DiscardDraftButton({draftId}) {
  const navigation = useNavigation();
  const {t} = useText();
  const {canDiscard, ask, dialog} = useDiscard(draftId, navigation.goBack);
  return (
    <Box width={TOUCH_SIZE}>
      {canDiscard && (
        <IconButton
          icon="trash-can-outline"
          label={t('outbox.discardDraft')}
          onPress={ask}
        />
      )}
      {dialog}
    </Box>
  );
}
