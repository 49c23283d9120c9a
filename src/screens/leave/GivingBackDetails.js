import DetailCard from '../../components/cards/DetailCard';
import {useText} from '../../translations/useText';
import {leaveName} from './leaveName';

export default function GivingBackDetails({application}) {
  const {t, format} = useText();
  const {kind, state, heldSpan, rejoinedOn, days, reason} = application;
  return (
    <DetailCard
      title={t(`leave.${kind}.title`)}
      state={state}
      rows={[
        {
          label: t('leave.type'),
          value: leaveName(t, application.leaveCode, application.leaveName),
        },
        {label: t('leave.sanctionedFor'), value: format.span(heldSpan)},
        rejoinedOn && {
          label: t('leave.rejoinedOn'),
          value: format.date(rejoinedOn),
        },
        {label: t('leave.daysGivenBack'), value: days, strong: true},
        {label: t('leave.reason'), value: reason, long: true},
      ]}
    />
  );
}
