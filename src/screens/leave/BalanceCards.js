import FigureCards from '../../components/cards/FigureCards';
import {useText} from '../../translations/useText';
import {leaveName} from './leaveName';

const LOOKS = [
  {icon: 'calendar-check-outline', fill: 'azure'},
  {icon: 'calendar-heart', fill: 'rose'},
  {icon: 'calendar-clock-outline', fill: 'jade'},
];

export default function BalanceCards({balances, chosenCode, onChoose}) {
  const {t} = useText();
  return (
    <FigureCards
      figures={balances.map(
        ({leaveCode, name, balance, reserved, available}, index) => ({
          ...LOOKS[index % LOOKS.length],
          key: leaveCode,
          label: leaveName(t, leaveCode, name),
          figure: balance,
          caption: t('leave.reservedAndAvailable', {reserved, available}),
          chosen: chosenCode && leaveCode === chosenCode,
          onPress: () => onChoose(leaveCode),
        }),
      )}
    />
  );
}
