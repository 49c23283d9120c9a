import {useState} from 'react';
import IconButton from '../../components/buttons/IconButton';
import {useText} from '../../translations/useText';
import ActionDialog from '../frames/ActionDialog';

/** Deletes the record at `url`, known to the user as `name`, after saying the `consequence`. */
export default function RemoveButton({url, name, consequence}) {
  const {t} = useText();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={t('payroll.remove.action', {name})}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ActionDialog
          url={url}
          method="DELETE"
          icon="trash-can-outline"
          title={t('payroll.remove.title', {name})}
          body={consequence}
          confirmLabel={t('payroll.remove.confirm')}
          doneMessage={t('payroll.remove.done')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
