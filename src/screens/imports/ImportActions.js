import {reasonForm} from '@sevabahi/rules/forms/records.js';
import {useContext, useState} from 'react';
import Button from '../../components/buttons/Button';
import TextField from '../../components/inputs/TextField';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useAction} from '../../hooks/useAction';
import {useOnlineForm} from '../../hooks/useOnlineForm';
import {useText} from '../../translations/useText';
import SubmitButton from '../frames/SubmitButton';
import {SyncContext} from '../frames/SyncContext';
import {counted} from './describeImport';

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
          : t('imports.confirm', counted(batch.saved))
      }
      disabled={offline && !failure}
    />
  );
}

function ReverseDialog({batch, onClose}) {
  const {t} = useText();
  const form = useOnlineForm({
    url: `/admin/imports/${batch.id}/reverse`,
    schema: reasonForm,
    initialValues: {reason: ''},
    onDone: onClose,
  });
  return (
    <ConfirmDialog
      icon="undo-variant"
      title={t('imports.reverseTitle')}
      body={t('imports.reverseBody', counted(batch.saved))}
      confirmLabel={t('imports.reverseAction')}
      disabled={!form.valid}
      busy={form.busy}
      failure={form.failure}
      onConfirm={form.submit}
      onCancel={onClose}>
      <TextField
        {...form.field('reason')}
        label={t('imports.reason')}
        required
        multiline
      />
    </ConfirmDialog>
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
        <ReverseDialog batch={batch} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
