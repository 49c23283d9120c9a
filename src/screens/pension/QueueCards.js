import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import SmallButton from '../../components/buttons/SmallButton';
import FactList from '../../components/cards/FactList';
import {FailureNote} from '../../components/cards/Note';
import PersonCard from '../../components/cards/PersonCard';
import RecordCard from '../../components/cards/RecordCard';
import Toolbar from '../../components/lists/Toolbar';
import {SUBJECTS} from '../../constants/subjects';
import {useAction} from '../../hooks/useAction';
import {useToday} from '../../hooks/useMe';
import {useToast} from '../../providers/ToastProvider';
import {useText} from '../../translations/useText';
import {Check} from './Checklist';
import {describeGap} from './sheet/ServiceCard';

export const CaseCard = memo(function CaseCard({item}) {
  const navigation = useNavigation();
  const {t, format} = useText();
  return (
    <RecordCard
      icon={SUBJECTS.pension.icon}
      title={item.fullName}
      subtitle={`${item.designation} · ${item.employeeCode}`}
      state={
        item.flagged ? 'flagged' : item.state !== 'submitted' && item.state
      }
      facts={[
        {icon: 'office-building-outline', value: item.officeName},
        {
          icon: 'calendar-outline',
          label: t('employee.retirementDate'),
          value: format.date(item.retirementDate),
        },
        item.daysWaiting !== null && {
          icon: 'clock-outline',
          label: t('pensionQueue.waiting'),
          value: format.days(item.daysWaiting),
        },
      ]}
      onPress={() => navigation.navigate('PensionCase', {id: item.id})}
    />
  );
});

export const RetiringCard = memo(function RetiringCard({person}) {
  const navigation = useNavigation();
  const text = useText();
  const {t, format} = text;
  const today = useToday();
  const confirm = useToast();
  const {run, busy, failure} = useAction();
  const {id, fullName, gaps, remindedOn, returnedCaseId} = person;
  const forPerson = label => ({
    label,
    'aria-label': t('common.labelled', {label, value: fullName}),
  });
  async function remind() {
    if (await run(`/employees/${id}/pension/reminders`)) {
      confirm(t('pensionQueue.reminderSent', {fullName}));
    }
  }
  const facts = [
    {
      icon: 'calendar-outline',
      label: t('employee.retirementDate'),
      value: format.date(person.retirementDate),
    },
    returnedCaseId && {
      icon: 'undo-variant',
      label: t('pension.papers'),
      value: t('state.returned'),
    },
    remindedOn && {
      icon: 'bell-outline',
      label: t('pensionQueue.reminded'),
      value: format.date(remindedOn),
    },
  ];
  return (
    <PersonCard compact person={person}>
      <FactList facts={facts.filter(Boolean)} />
      <Check
        name="gaps"
        findings={gaps.map(gap => ({label: describeGap(gap, text)}))}
      />
      <FailureNote failure={failure} />
      <Toolbar>
        <SmallButton
          icon="account-outline"
          {...forPerson(t('pensionQueue.record'))}
          onPress={() => navigation.navigate('Employee', {id})}
        />
        {remindedOn !== today && (
          <SmallButton
            active
            icon="bell-ring-outline"
            {...forPerson(t('pensionQueue.remind'))}
            disabled={busy}
            onPress={remind}
          />
        )}
      </Toolbar>
    </PersonCard>
  );
});
