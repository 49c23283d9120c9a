import {useNavigation} from '@react-navigation/native';
import {Text} from '../../components/basics';
import DetailCard from '../../components/cards/DetailCard';
import Note from '../../components/cards/Note';
import RecordCard from '../../components/cards/RecordCard';
import SectionHeading from '../../components/headers/SectionHeading';
import PagedList from '../../components/lists/PagedList';
import {describeFailure} from '../../translations/describeFailure';
import {useText} from '../../translations/useText';
import {formatCount, getCountValues} from '../../utils/counts';
import {getLineLabel} from '../salary/getLineLabel';

function Summary({report}) {
  const {t, format} = useText();
  const {preview, posted, alreadyPosted, exceptionCount, totals} = report;
  const total = (label, name) =>
    posted > 0 && {
      label,
      value: format.rupees(totals[name]),
      strong: name === 'net',
    };
  return (
    <>
      {posted === 0 && <Note text={t('payroll.run.nothingToPost')} />}
      {posted > 0 && !preview && (
        <Note
          tone="success"
          title={t('payroll.run.posted', getCountValues(posted))}
          text={t('payroll.run.notified')}
        />
      )}
      <DetailCard
        title={t('payroll.run.totals')}
        state={preview ? 'draft' : undefined}
        stateLabel={t('payroll.run.preview')}
        rows={[
          {label: t('payroll.run.newSlips'), value: formatCount(posted)},
          alreadyPosted > 0 && {
            label: t('payroll.run.alreadyPosted'),
            value: formatCount(alreadyPosted),
          },
          exceptionCount > 0 && {
            label: t('payroll.run.leftOut'),
            value: formatCount(exceptionCount),
          },
          total(t('salary.earnings'), 'earnings'),
          total(t('salary.deductions'), 'deductions'),
          total(t('payroll.run.loanRecoveries'), 'loanRecoveries'),
          total(t('salary.net'), 'net'),
        ]}
      />
    </>
  );
}

function PersonRow({person, ...card}) {
  const navigation = useNavigation();
  return (
    <RecordCard
      title={person.fullName}
      subtitle={person.employeeCode}
      onPress={() => navigation.push('Employee', {id: person.employeeId})}
      {...card}
    />
  );
}

function Exception({person}) {
  const {t} = useText();
  return (
    <PersonRow
      person={person}
      icon="account-alert-outline"
      facts={[
        {icon: 'alert-circle-outline', value: describeFailure(t, person)},
      ]}
    />
  );
}

function Change({person}) {
  const {t} = useText();
  const fact = (label, previous, amount) => ({
    icon: amount < previous ? 'arrow-down' : 'arrow-up',
    label,
    value: t('payroll.run.wasBefore', {previous, amount}),
  });
  return (
    <PersonRow
      person={person}
      icon="swap-vertical"
      subtitle={`${person.employeeCode} · ${t('payroll.run.comparedWith', {month: person.previousMonth})}`}
      facts={[
        ...person.lines.map(line =>
          fact(getLineLabel(t, line), line.previous, line.amount),
        ),
        person.net !== person.previousNet &&
          fact(t('salary.net'), person.previousNet, person.net),
      ]}
    />
  );
}

const Remark = ({title}) => <Text variant="subtitle">{title}</Text>;

/** A run's totals, then who was left out and why, then whose pay differs from their last slip. */
export default function PayRunReport({report, onRefresh}) {
  const {t} = useText();
  const section = (title, people, count, Row) =>
    [
      count > 0 && {
        Row: SectionHeading,
        title: t(title, getCountValues(count)),
      },
      ...people.map(person => ({Row, person})),
      count > people.length && {
        Row: Remark,
        title: t('payroll.run.andMore', {
          more: formatCount(count - people.length),
        }),
      },
    ].filter(Boolean);
  const rows = [
    ...section(
      'payroll.run.exceptions',
      report.exceptions,
      report.exceptionCount,
      Exception,
    ),
    ...section(
      'payroll.run.changed',
      report.changed,
      report.changedCount,
      Change,
    ),
  ];
  return (
    <PagedList
      list={{data: rows, refresh: onRefresh}}
      header={<Summary report={report} />}
      renderItem={({Row, ...props}) => <Row {...props} />}
    />
  );
}
