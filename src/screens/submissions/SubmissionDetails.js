import {useNavigation} from '@react-navigation/native';
import {Row, Text} from '../../components/basics';
import SmallButton from '../../components/buttons/SmallButton';
import DetailCard from '../../components/cards/DetailCard';
import Note from '../../components/cards/Note';
import PersonCard from '../../components/cards/PersonCard';
import RecordCard from '../../components/cards/RecordCard';
import StatusChip from '../../components/cards/StatusChip';
import {useRecord} from '../../hooks/useRead';
import {useText} from '../../translations/useText';
import AttachmentList from '../attachments/AttachmentList';
import {EVENT_ICONS} from '../serviceBook/describeEvent';
import {wordsOf} from './cards';

/** Given the `employee`, each period has a button that opens its service verification. */
function Gaps({gaps, employee}) {
  const navigation = useNavigation();
  const {t, format} = useText();
  const verify = ({fromDate, toDate}) =>
    navigation.navigate('Order', {
      employee,
      type: 'other',
      kind: 'serviceVerification',
      effectiveDate: fromDate,
      toDate,
    });
  return (
    <DetailCard title={t('submissions.gaps.periods')}>
      {gaps.map(gap => (
        <Row
          key={gap.fromDate}
          flexWrap="wrap"
          justifyContent="space-between"
          columnGap="s">
          <Text variant="value">{format.span(gap)}</Text>
          {gap.verified && (
            <StatusChip
              state="approved"
              label={t('submissions.gaps.verified')}
            />
          )}
          {employee && !gap.verified && (
            <SmallButton
              icon="check-decagram-outline"
              label={t('submissions.gaps.verify')}
              aria-label={t('submissions.gaps.verifyPeriod', {
                period: format.span(gap),
              })}
              onPress={() => verify(gap)}
            />
          )}
        </Row>
      ))}
    </DetailCard>
  );
}

export default function SubmissionDetails({submission}) {
  const navigation = useNavigation();
  const text = useText();
  const {t, format} = text;
  const {party, employeeId, maySeeRecords} = submission;
  const {event, gaps} = submission.about ?? {};
  const {subject, body} = wordsOf(submission, text);
  const isOfficer = party === 'officer';
  const employee = useRecord(
    gaps && isOfficer && maySeeRecords ? `/employees/${employeeId}` : null,
  ).data;
  const opening = (screen, id) =>
    maySeeRecords ? () => navigation.navigate(screen, {id}) : undefined;
  return (
    <>
      {isOfficer && (
        <PersonCard
          person={submission.sender}
          onPress={opening('Employee', employeeId)}
        />
      )}
      <DetailCard title={subject} state={submission.state}>
        <Text selectable>{body}</Text>
        <Text variant="caption">
          {[format.time(submission.createdAt), submission.answeringOfficeName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </DetailCard>
      {event && (
        <RecordCard
          icon={EVENT_ICONS[event.type]}
          title={t('submissions.correction.event')}
          subtitle={`${t(`eventType.${event.type}`)} · ${format.date(event.effectiveDate)}`}
          onPress={opening('ServiceEvent', event.id)}
        />
      )}
      {event && isOfficer && submission.state === 'open' && (
        <Note text={t('submissions.correction.forOfficer')} />
      )}
      {gaps && <Gaps gaps={gaps} employee={employee} />}
      <AttachmentList ids={submission.attachmentIds} />
    </>
  );
}
