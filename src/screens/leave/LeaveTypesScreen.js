import {keepsAccount} from '@sevabahi/rules/leavePeriods.js';
import PlusButton from '../../components/buttons/PlusButton';
import RecordCard from '../../components/cards/RecordCard';
import PagedList from '../../components/lists/PagedList';
import {SUBJECTS} from '../../constants/subjects';
import {useList} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import {describeCharge, describePay} from './describeType';
import {leaveName} from './leaveName';

function factsOf(t, type, types) {
  const fact = (icon, key, count) => ({icon, value: t(key, {count})});
  const own = keepsAccount(type);
  const credit =
    type.creditsPerYear === 2 ? 'leaveTypes.halfYearly' : 'leaveTypes.yearly';
  return [
    own
      ? fact(
          'calendar-plus',
          type.annualCredit ? credit : 'leaveTypes.noCredit',
          type.annualCredit,
        )
      : {icon: 'scale-balance', value: describeCharge(t, type, types)},
    own &&
      type.lapsesYearly &&
      fact('timer-sand', 'leaveTypes.field.lapsesYearly'),
    own &&
      !type.lapsesYearly &&
      type.maxAccumulation !== null &&
      fact('timer-sand', 'leaveTypes.carries', type.maxAccumulation),
    type.maxDaysAtATime &&
      fact('calendar-range', 'leaveTypes.atATime', type.maxDaysAtATime),
    type.maxDaysInCareer &&
      fact('calendar-range', 'leaveTypes.inCareer', type.maxDaysInCareer),
    type.payPercent < 100 && {
      icon: 'currency-inr',
      value: describePay(t, type),
    },
  ];
}

export default function LeaveTypesScreen({navigation}) {
  const {t} = useText();
  const list = useList('/admin/leave-types');
  const open = type => navigation.navigate('LeaveTypeForm', {type});
  return (
    <Screen title={t('leaveTypes.title')} asOf={list.asOf}>
      <PagedList
        list={list}
        renderItem={type => (
          <RecordCard
            icon={SUBJECTS.leave.icon}
            title={leaveName(t, type.code, type.name)}
            subtitle={type.code}
            facts={factsOf(t, type, list.data)}
            onPress={() => open(type)}
          />
        )}
      />
      {list.data && (
        <PlusButton label={t('leaveTypes.add')} onPress={() => open()} />
      )}
    </Screen>
  );
}
