import {useNavigation} from '@react-navigation/native';
import {Text} from '../../components/basics';
import DetailCard from '../../components/cards/DetailCard';
import HistoryCard from '../../components/cards/HistoryCard';
import Note from '../../components/cards/Note';
import PersonCard from '../../components/cards/PersonCard';
import MenuGroup from '../../components/lists/MenuGroup';
import {SUBJECTS} from '../../constants/subjects';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import DocumentActions from '../documents/DocumentActions';
import RecordScreen from '../frames/RecordScreen';
import AuthorityActions from './AuthorityActions';
import Checklist from './Checklist';
import GapsRequest from './GapsRequest';
import PapersButton from './PapersButton';
import PapersCards from './PapersCards';
import ServiceCard from './sheet/ServiceCard';
import WorkedSheet from './sheet/WorkedSheet';

function StatusCard({pensionCase}) {
  const {t, format} = useText();
  const {state, party, submittedAt, history, changes} = pensionCase;
  const latest = history.at(-1);
  return (
    <DetailCard
      title={t('pension.papers')}
      state={state}
      rows={[{label: t('pension.sentOn'), value: format.time(submittedAt)}]}>
      {party === 'applicant' && (
        <Text variant="subtitle">{t(`pensionStatus.${state}`)}</Text>
      )}
      {latest.remark && (
        <Note
          title={t('application.remarkBy', {name: latest.actorName})}
          text={latest.remark}
        />
      )}
      {pensionCase.flagged && (
        <Note tone="problem" title={t('pension.flagged')}>
          {changes.map(change => (
            <Text key={change}>{t(`pensionChange.${change}`)}</Text>
          ))}
        </Note>
      )}
      <DocumentActions
        url={`/documents/pension-cases/${pensionCase.id}`}
        name={`${t('pension.papers')} ${pensionCase.applicant.employeeCode}`}
      />
    </DetailCard>
  );
}

function RelatedRecords({pensionCase}) {
  const navigation = useNavigation();
  const {t, format} = useText();
  const {applicant, party, currentSummary, earlierApprovals} = pensionCase;
  const sheetRow = (label, summary, description) => ({
    icon: 'calculator-variant-outline',
    label,
    description,
    onPress: () =>
      navigation.navigate('PensionSheet', {
        title: label,
        subtitle: applicant.fullName,
        summary,
      }),
  });
  return (
    <MenuGroup
      rows={[
        currentSummary && sheetRow(t('pension.currentSheet'), currentSummary),
        ...earlierApprovals.map((approval, index) =>
          sheetRow(
            t('pension.earlierSheet', {number: index + 1}),
            approval.serviceSummary,
            `${approval.approvedByName} · ${format.time(approval.approvedAt)}`,
          ),
        ),
        {
          icon: SUBJECTS.serviceBook.icon,
          label: t('serviceBook.title'),
          onPress: () =>
            navigation.push('ServiceBook', {
              employee: party === 'applicant' ? undefined : applicant,
            }),
        },
      ]}
    />
  );
}

function CaseActions({pensionCase, onStale}) {
  const {remark, commutePercent, nominees, family, bankAccount} = pensionCase;
  return pensionCase.party === 'authority' ? (
    <AuthorityActions pensionCase={pensionCase} onStale={onStale} />
  ) : (
    <PapersButton
      returned={{remark, commutePercent, nominees, family, bankAccount}}
    />
  );
}

/** A case, for its applicant or the authority. `keep` makes it readable offline. */
export function PensionCase({id, keep}) {
  const navigation = useNavigation();
  const {t} = useText();
  const read = useRecord(`/pension-cases/${id}`, {keep});
  return (
    <RecordScreen
      title={t('pension.case')}
      read={read}
      footer={pensionCase =>
        pensionCase.actions.length > 0 && (
          <CaseActions pensionCase={pensionCase} onStale={read.refresh} />
        )
      }>
      {pensionCase => {
        const {party, applicant, serviceSummary, currentSummary} = pensionCase;
        const isAuthority = party === 'authority';
        return (
          <>
            {isAuthority && (
              <PersonCard
                person={applicant}
                onPress={() => navigation.push('Employee', {id: applicant.id})}
              />
            )}
            <StatusCard pensionCase={pensionCase} />
            {isAuthority && (
              <Checklist summary={currentSummary ?? serviceSummary} />
            )}
            <RelatedRecords pensionCase={pensionCase} />
            <ServiceCard summary={serviceSummary}>
              {!isAuthority && (
                <GapsRequest requestId={pensionCase.gapsRequestId} />
              )}
            </ServiceCard>
            <WorkedSheet summary={serviceSummary} />
            <PapersCards papers={pensionCase} />
            <DetailCard title={t('pension.declared')}>
              <Text variant="subtitle">{t('pensionSheet.declaration')}</Text>
            </DetailCard>
            <HistoryCard history={pensionCase.history} />
          </>
        );
      }}
    </RecordScreen>
  );
}

export default function PensionCaseScreen({route}) {
  return <PensionCase id={route.params.id} />;
}
