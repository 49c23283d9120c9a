import DetailCard from '../../components/cards/DetailCard';
import {useText} from '../../translations/useText';
import DocumentActions from '../documents/DocumentActions';

export default function SanctionOrder({
  application: {id, sanctionOrderNumber},
}) {
  const {t} = useText();
  const title = t('application.sanctionOrder');
  return (
    <DetailCard
      title={title}
      rows={[
        {label: t('application.orderNumber'), value: sanctionOrderNumber},
      ]}>
      <DocumentActions
        url={`/documents/orders/${id}`}
        name={`${title} ${sanctionOrderNumber.replace(/\//g, '-')}`}
      />
    </DetailCard>
  );
}
