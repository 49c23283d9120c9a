import SmallButton from '../../components/buttons/SmallButton';
import {useText} from '../../translations/useText';

/** Leads from a card of the review back to the wizard `step` that edits it. */
export default function ChangeButton({step, onChangeStep}) {
  const {t} = useText();
  return (
    <SmallButton
      icon="pencil-outline"
      label={t(`pension.change.${step}`)}
      alignSelf="flex-start"
      onPress={() => onChangeStep(step)}
    />
  );
}
