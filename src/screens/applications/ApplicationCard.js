import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import RecordCard from '../../components/cards/RecordCard';
import {useText} from '../../translations/useText';
import {KINDS} from './kinds';

export default memo(function ApplicationCard({application, own}) {
  const navigation = useNavigation();
  const text = useText();
  return (
    <RecordCard
      {...KINDS[application.kind].card(application, text)}
      state={application.state}
      onPress={() =>
        navigation.navigate('Application', {id: application.id, own})
      }
    />
  );
});
