import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import Note from '../../components/cards/Note';
import {useText} from '../../translations/useText';
import ActionDialog from '../frames/ActionDialog';
import {useUnsent} from '../outbox/UnsentCards';
import {KINDS} from './kinds';

export default function ApplicantActions({application}) {
  const navigation = useNavigation();
  const {t} = useText();
  const [asking, setAsking] = useState(false);
  const {formScreen} = KINDS[application.kind];
  const edit = useUnsent(formScreen).find(
    item => item.params.application?.id === application.id,
  );
  const mayEdit = application.actions.includes('resubmit');

  if (edit?.status === 'waiting') {
    return <Note text={t('outbox.queued')} />;
  }
  return (
    <>
      <ButtonRow>
        <Button
          kind="danger"
          label={t(mayEdit ? 'application.drop' : 'application.cancel')}
          onPress={() => setAsking(true)}
        />
        {mayEdit && (
          <Button
            label={t('application.edit')}
            onPress={() =>
              navigation.navigate(formScreen, {application, draftId: edit?.id})
            }
          />
        )}
      </ButtonRow>
      {asking && (
        <ActionDialog
          url={`/applications/${application.id}/cancel`}
          title={t('application.cancelTitle')}
          body={t('application.cancelBody')}
          confirmLabel={t('application.cancelConfirm')}
          cancelLabel={t('application.keep')}
          doneMessage={t('application.cancelled')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
