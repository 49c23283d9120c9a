import {mayRecordOrders} from '@sevabahi/rules/orders.js';
import {EVENT_TYPES} from '@sevabahi/rules/serviceBook.js';
import {memo, useCallback, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import FilterButton from '../../components/buttons/FilterButton';
import IconButton from '../../components/buttons/IconButton';
import PlusButton from '../../components/buttons/PlusButton';
import PagedList from '../../components/lists/PagedList';
import {useMe, useToday} from '../../hooks/useMe';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import {DocumentToolbar} from '../documents/DocumentActions';
import Screen from '../frames/Screen';
import EventCard from './EventCard';

const BookToolbar = memo(function BookToolbar({employee, type, onChangeType}) {
  const {t} = useText();
  return (
    <DocumentToolbar
      url={registerUrl('/documents/service-book', employee)}
      name={t('serviceBook.title')}>
      <FilterButton
        title={t('serviceBook.filter')}
        allLabel={t('serviceBook.allTypes')}
        options={EVENT_TYPES.map(value => ({
          value,
          label: t(`eventType.${value}`),
        }))}
        value={type}
        onChange={onChangeType}
      />
    </DocumentToolbar>
  );
});

/** One's own Service Book, or that of the `employee` parameter. */
export default function ServiceBookScreen({navigation, route}) {
  const employee = route.params?.employee;
  const {t} = useText();
  const me = useMe();
  const today = useToday();
  const [type, setType] = useState();
  const [order, setOrder] = useState('newest');
  const list = useList(registerUrl('/service-events', employee), {
    params: {type, order},
    keep: !employee,
  });
  // `asOf` changes with each page, and a new callback would render every card again.
  const openEvent = useLatestCallback(event =>
    navigation.push('ServiceEvent', {id: event.id, event, asOf: list.asOf}),
  );
  const renderEvent = useCallback(
    event => <EventCard event={event} today={today} onOpen={openEvent} />,
    [today, openEvent],
  );
  const isBookEmpty = !type && list.data?.length === 0;
  const recordOrder =
    employee && mayRecordOrders(me, employee)
      ? () => navigation.navigate('Order', {employee})
      : undefined;
  return (
    <Screen
      title={t('serviceBook.title')}
      subtitle={employee?.fullName}
      asOf={list.asOf}
      actions={
        !isBookEmpty && (
          <IconButton
            icon={
              order === 'newest'
                ? 'sort-calendar-descending'
                : 'sort-calendar-ascending'
            }
            label={t(
              order === 'newest' ? 'serviceBook.newest' : 'serviceBook.oldest',
            )}
            onPress={() => setOrder(order === 'newest' ? 'oldest' : 'newest')}
          />
        )
      }>
      <PagedList
        list={list}
        header={
          !isBookEmpty && (
            <BookToolbar
              employee={employee}
              type={type}
              onChangeType={setType}
            />
          )
        }
        renderItem={renderEvent}
        empty={{
          text: t(
            employee ? 'serviceBook.emptyForOffice' : 'serviceBook.empty',
          ),
          action: t('orders.record'),
          onPress: recordOrder,
        }}
        onClearFilter={type && (() => setType(undefined))}
      />
      {recordOrder && (
        <PlusButton label={t('orders.record')} onPress={recordOrder} />
      )}
    </Screen>
  );
}
