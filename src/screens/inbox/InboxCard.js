import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import RecordCard from '../../components/cards/RecordCard';
import {useText} from '../../translations/useText';
import {KINDS} from '../applications/kinds';

export default memo(function InboxCard({item}) {
  const navigation = useNavigation();
  const text = useText();
  const {t, format} = text;
  const {icon, title, facts} = KINDS[item.kind].card(item, text);
  return (
    <RecordCard
      icon={icon}
      title={item.fullName}
      subtitle={`${title} · ${item.designation}`}
      facts={[
        ...facts,
        {
          icon: 'clock-outline',
          label: t('inbox.received'),
          value: format.time(item.waitingSince),
        },
      ]}
      onPress={() => navigation.navigate('Application', {id: item.id})}
    />
  );
});
