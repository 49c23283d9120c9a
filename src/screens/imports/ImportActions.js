import {reasonForm} from '@sevabahi/rules/forms/records.js';
import {useContext, useState} from 'react';
import Button from '../../components/buttons/Button';
import {useAction} from '../../hooks/useAction';
import {useText} from '../../translations/useText';
import {getCountValues} from '../../utils/counts';
import SubmitButton from '../frames/SubmitButton';
import {SyncContext} from '../frames/SyncContext';
import ReasonDialog from '../records/ReasonDialog';

export function ConfirmButton({batch}) {
  const {t} = useText();
  const {run, busy, failure, offline} = useAction();
  return (
    <SubmitButton
      form={{
        failure,
        busy,
        submit: () => run(`/admin/imports/${batch.id}/confirm`),
      }}
      label={
        offline
          ? t('common.connectionRequired')
          : t('imports.confirm', getCountValues(batch.saved))
      }
      disabled={offline && !failure}
    />
  );
}

export function ReverseButton({batch}) {
  const {t} = useText();
  const {reachable} = useContext(SyncContext);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="danger"
        icon="undo-variant"
        label={
          reachable ? t('imports.reverse') : t('common.connectionRequired')
        }
        disabled={!reachable}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonDialog
          icon="undo-variant"
          title={t('imports.reverseTitle')}
          body={t('imports.reverseBody', getCountValues(batch.saved))}
          confirmLabel={t('imports.reverseAction')}
          request={{
            url: `/admin/imports/${batch.id}/reverse`,
            schema: reasonForm,
          }}
          doneMessage={t('imports.reversalAccepted')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
