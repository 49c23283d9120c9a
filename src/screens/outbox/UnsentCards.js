import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import RecordCard from '../../components/cards/RecordCard';
import {selectOwnItems} from '../../redux/slices/outbox';
import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import {DRAFT_CARDS} from '../links';

/** The signed-in employee's drafts and waiting items from these forms, newest first. */
export const useUnsent = (...forms) =>
  useSelector(selectOwnItems)
    .filter(item => forms.includes(item.form))
    .reverse();

export default function UnsentCards({items}) {
  const navigation = useNavigation();
  const text = useText();
  const {t, format} = text;
  return items.map(({id, form, params, values, status, refusal, savedAt}) => (
    <RecordCard
      key={id}
      {...DRAFT_CARDS[form](values, text)}
      state={refusal ? 'notSent' : status}
      facts={[
        refusal && {
          icon: 'alert-circle-outline',
          value: describeFailure(t, refusal),
        },
        {
          icon: 'content-save-outline',
          label: t('outbox.saved'),
          value: format.time(savedAt),
        },
      ]}
      // A waiting item may already have arrived, so it can no longer be changed.
      onPress={
        status === 'draft'
          ? () => navigation.navigate(form, {...params, draftId: id})
          : undefined
      }
    />
  ));
}
