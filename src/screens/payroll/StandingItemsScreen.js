import {monthOf} from '@sevabahi/rules/dates.js';
import {mayChangePayOf} from '@sevabahi/rules/pay/access.js';
import {standingIn} from '@sevabahi/rules/pay/payRun.js';
import IconButton from '../../components/buttons/IconButton';
import PlusButton from '../../components/buttons/PlusButton';
import PagedList from '../../components/lists/PagedList';
import {useMe, useToday} from '../../hooks/useMe';
import {useList} from '../../hooks/useRead';
import {translateStoredText} from '../../translations/translateStoredText';
import {useText} from '../../translations/useText';
import {registerUrl} from '../../utils/registerUrl';
import Screen from '../frames/Screen';
import DatedCard from './DatedCard';
import RemoveButton from './RemoveButton';

export default function StandingItemsScreen({navigation, route}) {
  const {employee} = route.params;
  const {t} = useText();
  const month = monthOf(useToday());
  const mayChange = mayChangePayOf(useMe(), employee.id);
  const list = useList(registerUrl('/standing-items', employee));
  const inForce = standingIn(list.data ?? [], month);
  const edit = item =>
    navigation.navigate('StandingItemForm', {employee, item});
  const add = mayChange ? () => edit() : undefined;

  function card(item) {
    const {id, kind, amount, fromMonth, toMonth} = item;
    const label = translateStoredText(t, item.label);
    const otherPeriod = fromMonth > month ? 'toCome' : 'ended';
    return (
      <DatedCard
        title={label}
        lines={[
          t(`payroll.items.monthly.${kind}`, {amount}),
          toMonth
            ? t('payroll.items.span', {fromMonth, toMonth})
            : t('loans.from', {month: fromMonth}),
        ]}
        period={inForce.includes(item) ? 'inForce' : otherPeriod}>
        {mayChange && (
          <>
            <IconButton
              icon="pencil-outline"
              color="link"
              label={t('payroll.items.editNamed', {name: label})}
              onPress={() => edit(item)}
            />
            <RemoveButton
              key={id}
              url={`/admin/standing-items/${id}`}
              name={label}
              consequence={t('payroll.items.removeBody')}
            />
          </>
        )}
      </DatedCard>
    );
  }
  return (
    <Screen
      title={t('payroll.items.title')}
      subtitle={employee.fullName}
      asOf={list.asOf}>
      <PagedList
        list={list}
        renderItem={card}
        empty={{
          text: t('payroll.items.empty'),
          action: t('payroll.add'),
          onPress: add,
        }}
      />
      {add && <PlusButton label={t('payroll.items.add')} onPress={add} />}
    </Screen>
  );
}
