import {useNavigation} from '@react-navigation/native';
import {
  earlierOf,
  firstDayOf,
  laterOf,
  monthOf,
} from '@sevabahi/rules/dates.js';
import {Box, Text} from '../../components/basics';
import DetailCard from '../../components/cards/DetailCard';
import MenuRow from '../../components/lists/MenuRow';
import {useMe, useToday} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import {EVENT_ICONS} from '../serviceBook/describeEvent';

function stepsLeft(
  {leftToSetUp: left, joiningDate, retirementDate},
  today,
  {t, format},
) {
  // From the start of the month, so that its pay slip is a whole one.
  const paidFrom = firstDayOf(monthOf(earlierOf(today, retirementDate)));
  return [
    left.joiningOrder && {
      icon: EVENT_ICONS.joining,
      label: t('setUp.joining'),
      description: format.date(joiningDate),
      order: {type: 'joining'},
    },
    left.basicPay && {
      icon: EVENT_ICONS.payRevision,
      label: t('setUp.basicPay'),
      description: t('setUp.basicPayWhy'),
      order: {
        type: 'payRevision',
        effectiveDate: laterOf(paidFrom, joiningDate),
      },
    },
    left.openingBalances &&
      joiningDate <= today && {
        icon: EVENT_ICONS.leave,
        label: t('setUp.balances'),
        description: t('setUp.balancesWhy'),
      },
    ...left.gaps.map(gap => ({
      icon: 'check-decagram-outline',
      label: t('setUp.verify'),
      description: format.span(gap),
      order: {
        kind: 'serviceVerification',
        effectiveDate: gap.fromDate,
        toDate: gap.toDate,
      },
    })),
  ].filter(Boolean);
}

/** What a record still lacks, each a short form that opens filled in. */
export default function SetUpSteps({employee}) {
  const navigation = useNavigation();
  const text = useText();
  const {t} = text;
  const isOwn = useMe().id === employee.id;
  const steps = stepsLeft(employee, useToday(), text);
  const open = (screen, params) => () =>
    navigation.navigate(screen, {employee, ...params});
  return (
    steps.length > 0 && (
      <DetailCard
        title={t('setUp.title')}
        state="open"
        stateLabel={t('setUp.steps', {count: steps.length})}>
        {isOwn ? (
          <Text variant="subtitle">{t('refusal.own_record')}</Text>
        ) : (
          <Box>
            {steps.map(({order, ...step}, index) => (
              <MenuRow
                key={index}
                {...step}
                onPress={order ? open('Order', order) : open('LeaveEntry')}
              />
            ))}
          </Box>
        )}
      </DetailCard>
    )
  );
}
