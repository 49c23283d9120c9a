import {useNavigation} from '@react-navigation/native';
import Button from '../../components/buttons/Button';
import Note, {FailureNote} from '../../components/cards/Note';
import {useText} from '../../translations/useText';
import {useUnsent} from '../outbox/UnsentCards';

/** A person has one set of papers, so at most one draft. */
export const useUnsentPapers = () => useUnsent('PensionPapers')[0];

/** Opens the four steps: afresh, at the draft, or filled in with `returned` papers. */
export default function PapersButton({returned}) {
  const navigation = useNavigation();
  const {t} = useText();
  const unsent = useUnsentPapers();
  if (unsent?.status === 'waiting') {
    return <Note text={t('outbox.queued')} />;
  }
  const label = unsent ? 'pension.continue' : 'pension.start';
  return (
    <>
      <FailureNote failure={unsent?.refusal} />
      <Button
        label={t(returned ? 'application.edit' : label)}
        onPress={() =>
          navigation.navigate('PensionPapers', {returned, draftId: unsent?.id})
        }
      />
    </>
  );
}
