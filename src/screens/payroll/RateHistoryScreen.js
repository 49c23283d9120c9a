import {isAlwaysNeeded} from '@sevabahi/rules/rates.js';
import PlusButton from '../../components/buttons/PlusButton';
import PagedList from '../../components/lists/PagedList';
import {useToday} from '../../hooks/useMe';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import DatedCard from './DatedCard';
import RemoveButton from './RemoveButton';
import {seriesOf, showValue} from './series';

export default function RateHistoryScreen({navigation, route}) {
  const text = useText();
  const {t} = text;
  const today = useToday();
  const {title, subtitle, unit, url, params, removeUrl} = seriesOf(
    t,
    route.params,
  );
  const list = useList(url, {params});
  const inForce = list.data?.find(({fromDate}) => fromDate <= today);
  const kept =
    isAlwaysNeeded(route.params.name) && !list.hasMore && list.data?.at(-1);
  const add = () => navigation.navigate('RateForm', route.params);

  function card(rate) {
    const value = showValue(text, unit, rate.value);
    const {fromDate} = rate;
    const otherPeriod = fromDate > today ? 'toCome' : 'ended';
    return (
      <DatedCard
        title={value}
        lines={[t('payroll.rates.from', {fromDate})]}
        period={rate === inForce ? 'inForce' : otherPeriod}>
        {rate !== kept && (
          <RemoveButton
            key={rate.id}
            url={`${removeUrl}/${rate.id}`}
            name={t('payroll.rates.valueFrom', {value, fromDate})}
            consequence={t('payroll.rates.removeBody')}
          />
        )}
      </DatedCard>
    );
  }
  return (
    <Screen title={title} subtitle={subtitle} asOf={list.asOf}>
      <PagedList
        list={list}
        renderItem={card}
        empty={{
          text: t('payroll.rates.empty'),
          action: t('payroll.add'),
          onPress: add,
        }}
      />
      <PlusButton label={t('payroll.rates.add')} onPress={add} />
    </Screen>
  );
}
