import {isUnpaid} from '@sevabahi/rules/leavePeriods.js';
import {linesDue} from '@sevabahi/rules/leaveYear.js';
import DetailCard from '../../components/cards/DetailCard';
import {useText} from '../../translations/useText';

/** The credits and lapses that will follow an opening balance of `days` dated before today. */
export default function FollowingLines({
  standing,
  leaveCode,
  date,
  days,
  today,
}) {
  const {t, format} = useText();
  const typeOf = wanted => standing.types.find(({code}) => code === wanted);
  const lines = linesDue(
    {
      type: typeOf(leaveCode),
      openedOn: date,
      retirementDate: standing.retirementDate,
      lines: [{date, change: days, kind: 'opening'}],
      reserved: [],
      unpaid: standing.heldSpans.filter(
        span => span.state === 'sanctioned' && isUnpaid(typeOf(span.leaveCode)),
      ),
    },
    today,
  );
  if (lines.length === 0) {
    return null;
  }
  return (
    <DetailCard
      title={t('leave.entry.following')}
      rows={[
        ...lines.map(line => ({
          label: `${t(`leave.entryKind.${line.kind}`)} · ${format.date(line.date)}`,
          value: (line.change < 0 ? '−' : '+') + Math.abs(line.change),
        })),
        {
          label: t('leave.entry.balanceToday'),
          value: lines.reduce((balance, {change}) => balance + change, days),
          strong: true,
        },
      ]}
    />
  );
}
