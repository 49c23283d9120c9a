import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import RecordCard from '../../components/cards/RecordCard';
import {useText} from '../../translations/useText';

export default memo(function OfficeCard({
  office: {id, name, parentOfficeName},
}) {
  const navigation = useNavigation();
  const {t} = useText();
  return (
    <RecordCard
      icon="office-building-outline"
      title={name}
      subtitle={
        parentOfficeName && t('records.under', {name: parentOfficeName})
      }
      onPress={() => navigation.push('Office', {id})}
    />
  );
});
