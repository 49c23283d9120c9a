import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Box, Icon, Text} from '../../components/basics';
import Card from '../../components/cards/Card';
import IconDisc from '../../components/cards/IconDisc';
import {STATE_LOOKS} from '../../constants/states';
import {useOutboxItems} from '../../hooks/useOutboxItems';
import {useText} from '../../translations/useText';
import {stateOf} from './UnsentCards';

// The most pressing comes first, and gives the notice its colour.
const COUNTED = {
  notSent: 'outbox.refused',
  waiting: 'outbox.waiting',
  draft: 'outbox.drafts',
};

/** Home's reminder of what has not reached the office. Without any it draws nothing. */
export default function UnsentNotice() {
  const navigation = useNavigation();
  const {t} = useText();
  const items = useOutboxItems();
  const readFailed = useSelector(state => state.outbox.readFailed);
  const lines = Object.entries(COUNTED).flatMap(([state, key]) => {
    const count = items.filter(item => stateOf(item) === state).length;
    return count > 0 ? {state, text: t(key, {count})} : [];
  });
  if (readFailed) {
    lines.unshift({state: 'notSent', text: t('outbox.readFailed')});
  }
  return lines.length > 0 ? (
    <Card
      flexDirection="row"
      alignItems="center"
      py="m"
      onPress={() => navigation.navigate('Drafts')}>
      <IconDisc {...STATE_LOOKS[lines[0].state]} />
      <Box flex={1}>
        {lines.map(({text}, index) => (
          <Text key={text} variant={index === 0 ? 'strong' : 'subtitle'}>
            {text}
          </Text>
        ))}
      </Box>
      <Icon name="chevron-right" color="muted" />
    </Card>
  ) : null;
}
