import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import RecordCard from '../../components/cards/RecordCard';
import {useText} from '../../translations/useText';
import {KINDS} from '../applications/kinds';
import {submissionCard} from '../submissions/cards';
import {isSubmission, screenOf} from './itemKinds';
import {inQueue} from './useNextItem';

const LONG_WAIT_DAYS = 7;

function waitingParts({daysWaiting}, {t}) {
  const waited = daysWaiting
    ? t('inbox.daysWaiting', {count: daysWaiting})
    : t('inbox.cameToday');
  return {
    facts: [{icon: 'clock-outline', value: waited}],
    ...(daysWaiting >= LONG_WAIT_DAYS && {
      state: 'submitted',
      stateLabel: t('inbox.longWait'),
    }),
  };
}

const decidedParts = ({state, decidedAt, decidedByName}, {format}) => ({
  state,
  facts: [
    {icon: 'account-check-outline', value: decidedByName},
    {icon: 'clock-outline', value: format.time(decidedAt)},
  ],
});

/** An item that waits in the Inbox `list`, or without one, an item already decided. */
export default memo(function InboxCard({item, list}) {
  const navigation = useNavigation();
  const text = useText();
  const describe = isSubmission(item) ? submissionCard : KINDS[item.kind].card;
  const {icon, title, subtitle, facts} = describe(item, text);
  const {facts: statusFacts, ...chip} = (list ? waitingParts : decidedParts)(
    item,
    text,
  );
  return (
    <RecordCard
      {...chip}
      icon={icon}
      title={item.fullName}
      subtitle={`${title} · ${item.designation}`}
      facts={[
        item.otherOfficeName && {
          icon: 'office-building-outline',
          value: item.otherOfficeName,
        },
        isSubmission(item) && {icon: 'text', value: subtitle},
        ...facts,
        ...statusFacts,
      ]}
      onPress={() =>
        navigation.navigate(
          screenOf(item),
          list ? inQueue(item, list) : {id: item.id},
        )
      }
    />
  );
});
