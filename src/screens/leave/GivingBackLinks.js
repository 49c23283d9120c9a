import {useNavigation} from '@react-navigation/native';
import {isInService} from '@sevabahi/rules/applications.js';
import MenuGroup from '../../components/lists/MenuGroup';
import {useText} from '../../translations/useText';
import UnsentCards, {useUnsent} from '../outbox/UnsentCards';
import {GIVING_BACK_ICONS} from './cards';

/** Under one's own sanctioned leave: the two ways to give days back, or the request under way. */
export default function GivingBackLinks({application}) {
  const navigation = useNavigation();
  const {t} = useText();
  const {id, party, applicant, leaveCode, leaveName, heldSpan, givingBackId} =
    application;
  const unsent = useUnsent('JoiningReport', 'LeaveWithdrawal').filter(
    ({values}) => values.leaveApplicationId === id,
  );
  if (party !== 'applicant' || !heldSpan || !isInService(applicant)) {
    return null;
  }
  if (unsent.length > 0) {
    return <UnsentCards items={unsent} />;
  }
  const start = (kind, screen) => ({
    icon: GIVING_BACK_ICONS[kind],
    label: t(`leave.${kind}.start`),
    description: t(`leave.${kind}.when`),
    onPress: () =>
      navigation.navigate(screen, {
        leave: {leaveApplicationId: id, leaveCode, leaveName, heldSpan},
      }),
  });
  const waiting = {
    icon: 'clock-outline',
    label: t('leave.givingBack'),
    description: t('leave.givingBackWaits'),
    onPress: () => navigation.push('Application', {id: givingBackId}),
  };
  const ways = [
    heldSpan.fromDate < heldSpan.toDate &&
      start('joiningReport', 'JoiningReport'),
    start('leaveWithdrawal', 'LeaveWithdrawal'),
  ];
  return <MenuGroup rows={givingBackId ? [waiting] : ways} />;
}
