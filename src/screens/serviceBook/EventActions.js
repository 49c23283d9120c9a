import {useNavigation} from '@react-navigation/native';
import {correctionForm} from '@sevabahi/rules/forms/orders.js';
import {followsDecision} from '@sevabahi/rules/serviceBook.js';
import {useState} from 'react';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import {useText} from '../../translations/useText';
import ReasonDialog from '../records/ReasonDialog';

/** What an administrator may do to someone else's event. */
export default function EventActions({event}) {
  const navigation = useNavigation();
  const {t} = useText();
  const [striking, setStriking] = useState(false);
  return (
    <>
      <ButtonRow>
        {!followsDecision(event) && (
          <Button
            kind="danger"
            label={t('corrections.strikeOut')}
            onPress={() => setStriking(true)}
          />
        )}
        <Button
          label={t('corrections.correct')}
          onPress={() => navigation.navigate('Correction', {event})}
        />
      </ButtonRow>
      {striking && (
        <ReasonDialog
          icon="format-strikethrough-variant"
          title={t('corrections.strikeTitle')}
          body={t('corrections.strikeBody')}
          confirmLabel={t('corrections.strikeOut')}
          doneMessage={t('corrections.struckOut')}
          request={{
            url: `/admin/service-events/${event.id}`,
            method: 'PATCH',
            schema: correctionForm,
            initialValues: {struckOut: true},
          }}
          onClose={() => setStriking(false)}
        />
      )}
    </>
  );
}
