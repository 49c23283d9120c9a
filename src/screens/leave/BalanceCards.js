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
        ({leaveCode, name, balance, reserved, available, openedOn}, index) => ({
          ...LOOKS[index % LOOKS.length],
          key: leaveCode,
          label: leaveName(t, leaveCode, name),
          figure: balance,
          captions: openedOn
            ? [
                t('leave.daysReserved', {reserved}),
                t('leave.daysAvailable', {available}),
              ]
            : [t('leave.notOpened')],
          chosen: chosenCode && leaveCode === chosenCode,
          onPress: () => onChoose(leaveCode),
        }),
      )}
    />
  );
}
