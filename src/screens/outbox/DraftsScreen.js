import {useDispatch, useSelector} from 'react-redux';
import {Box} from '../../components/basics';
import LinkButton from '../../components/buttons/LinkButton';
import SmallButton from '../../components/buttons/SmallButton';
import Note from '../../components/cards/Note';
import ScrollBody from '../../components/layout/ScrollBody';
import EmptyState from '../../components/lists/EmptyState';
import {useOutboxItems} from '../../hooks/useOutboxItems';
import {readOutbox} from '../../redux/storage/outboxRows';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import {UnsentCard} from './UnsentCards';
import {useDiscard} from './useDiscard';

function Entry({item}) {
  const {t} = useText();
  const {canDiscard, ask, dialog} = useDiscard(item.id);
  return (
    <Box>
      <UnsentCard item={item} />
      {canDiscard && (
        <SmallButton
          alignSelf="flex-end"
          icon="trash-can-outline"
          label={t('outbox.discardDraft')}
          onPress={ask}
        />
      )}
      {dialog}
    </Box>
  );
}

export default function DraftsScreen() {
  const dispatch = useDispatch();
  const {t} = useText();
  const items = useOutboxItems();
  const readFailed = useSelector(state => state.outbox.readFailed);
  return (
    <Screen title={t('outbox.title')}>
      <ScrollBody gap="m">
        {readFailed && (
          <Note
            tone="problem"
            title={t('outbox.readFailed')}
            text={t('outbox.readFailedHelp')}>
            <LinkButton
              alignSelf="flex-start"
              color="text"
              label={t('common.retry')}
              onPress={() => dispatch(readOutbox())}
            />
          </Note>
        )}
        {items.some(item => item.status === 'waiting') && (
          <Note text={t('outbox.waitingHelp')} />
        )}
        {[...items].reverse().map(item => (
          <Entry key={item.id} item={item} />
        ))}
        {items.length === 0 && !readFailed && (
          <EmptyState text={t('outbox.empty')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
