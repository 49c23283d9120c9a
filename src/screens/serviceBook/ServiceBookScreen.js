import {useNavigation} from '@react-navigation/native';
import {EVENT_TYPES} from '@sevabahi/rules/serviceBook.js';
import {memo, useState} from 'react';
import FilterButton from '../../components/buttons/FilterButton';
import SmallButton from '../../components/buttons/SmallButton';
import RecordCard from '../../components/cards/RecordCard';
import PagedList from '../../components/lists/PagedList';
import Toolbar from '../../components/lists/Toolbar';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import Screen from '../frames/Screen';
import {EVENT_ICONS, summarise} from './describeEvent';

const EventCard = memo(function EventCard({event}) {
  const navigation = useNavigation();
  const text = useText();
  const {t, format} = text;
  return (
    <RecordCard
      icon={EVENT_ICONS[event.type]}
      title={t(`eventType.${event.type}`)}
      subtitle={summarise(event, text)}
      state={event.source}
      facts={[
        {
          icon: 'calendar-outline',
          label: t('serviceBook.effective'),
          value: format.date(event.effectiveDate),
        },
      ]}
      onPress={() => navigation.navigate('ServiceEvent', {id: event.id, event})}
    />
  );
});

/** One's own Service Book, or that of the `employee` parameter. */
export default function ServiceBookScreen({route}) {
  const employee = route.params?.employee;
  const {t} = useText();
  const [type, setType] = useState();
  const [order, setOrder] = useState('newest');
  const list = useList(registerUrl('/service-events', employee), {
    params: {type, order},
    keep: !employee,
  });
  return (
    <Screen
      title={t('serviceBook.title')}
      subtitle={employee?.fullName}
      asOf={list.asOf}>
      <PagedList
        list={list}
        header={
          <Toolbar>
            <FilterButton
              title={t('serviceBook.filter')}
              allLabel={t('serviceBook.allTypes')}
              options={EVENT_TYPES.map(value => ({
                value,
                label: t(`eventType.${value}`),
              }))}
              value={type}
              onChange={setType}
            />
            <SmallButton
              icon="swap-vertical"
              label={t(
                order === 'newest'
                  ? 'serviceBook.newest'
                  : 'serviceBook.oldest',
              )}
              onPress={() => setOrder(order === 'newest' ? 'oldest' : 'newest')}
            />
          </Toolbar>
        }
        renderItem={event => <EventCard event={event} />}
        empty={{text: t('serviceBook.empty')}}
        onClearFilter={type && (() => setType(undefined))}
      />
    </Screen>
  );
}
