import {useNavigation} from '@react-navigation/native';
import {Text} from '../../components/basics';
import Button from '../../components/buttons/Button';
import {FailureNote} from '../../components/cards/Note';
import {useAction} from '../../hooks/useAction';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';

/** Asks the office to verify one's gaps, or opens the request that is already waiting. */
export default function GapsRequest({requestId}) {
  const navigation = useNavigation();
  const {t} = useText();
  const confirm = useToast();
  const {run, busy, failure} = useAction();
  async function ask() {
    if (await run('/pension/gaps-request')) {
      confirm(t('pension.requestSent'));
    }
  }
  return (
    <>
      <Text variant="subtitle">
        {t(requestId ? 'pension.requestWaiting' : 'pension.gapsBody')}
      </Text>
      <FailureNote failure={failure} />
      <Button
        kind="secondary"
        label={t(requestId ? 'pension.seeRequest' : 'pension.askOffice')}
        busy={busy}
        onPress={
          requestId
            ? () => navigation.navigate('Submission', {id: requestId})
            : ask
        }
      />
    </>
  );
}
