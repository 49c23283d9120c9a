import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import RecordCard from '../../components/cards/RecordCard';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import {useOutboxItems} from '../../hooks/useOutboxItems';
import {itemTakenBack} from '../../redux/slices/outbox';
import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import {DRAFT_CARDS} from '../links';

/** The signed-in employee's drafts and waiting items from these forms, newest first. */
export const useUnsent = (...forms) =>
  useOutboxItems()
    .filter(item => forms.includes(item.form))
    .reverse();

export const stateOf = ({status, refusal}) => (refusal ? 'notSent' : status);

function factsOf({values, refusal, setback, savedAt}, {t, format}) {
  const count = values.attachmentIds?.length;
  return [
    refusal && {
      icon: 'alert-circle-outline',
      value: describeFailure(t, refusal),
    },
    // The sync bar already says when there is no connection.
    setback &&
      setback.failure.code !== 'offline' && {
        icon: 'cloud-alert-outline',
        label: t('outbox.lastTry'),
        value: describeFailure(t, setback.failure),
      },
    count > 0 && {icon: 'paperclip', value: t('outbox.files', {count})},
    {
      icon: 'content-save-outline',
      label: t('outbox.saved'),
      value: format.time(savedAt),
    },
  ];
}

export function UnsentCard({item}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const text = useText();
  const {t} = text;
  const {id, form, params, values, status} = item;
  const [asking, setAsking] = useState(false);
  const onItsWay = useSelector(state => state.connection.sending?.id === id);

  const edit = () => navigation.navigate(form, {...params, draftId: id});
  function takeBack() {
    setAsking(false);
    dispatch(itemTakenBack({id}));
    edit();
  }
  return (
    <>
      <RecordCard
        {...DRAFT_CARDS[form](values, text)}
        state={stateOf(item)}
        facts={factsOf(item, text)}
        onPress={status === 'draft' ? edit : () => setAsking(true)}
      />
      {asking && (
        // It keeps its id, so if it has in fact arrived, the server will not take a second one.
        <ConfirmDialog
          icon="pencil-outline"
          title={t('outbox.takeBackTitle')}
          body={t('outbox.takeBackBody')}
          confirmLabel={t('outbox.takeBack')}
          cancelLabel={t('outbox.keepWaiting')}
          busy={onItsWay}
          onConfirm={takeBack}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export default function UnsentCards({items}) {
  return items.map(item => <UnsentCard key={item.id} item={item} />);
}
