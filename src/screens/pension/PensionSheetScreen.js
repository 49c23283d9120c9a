import ScrollBody from '../../components/layout/ScrollBody';
import Screen from '../frames/Screen';
import ServiceCard from './sheet/ServiceCard';
import WorkedSheet from './sheet/WorkedSheet';

/** A case's other sheet: one that was approved earlier, or today's when the approved one is out of date. */
export default function PensionSheetScreen({route}) {
  const {title, subtitle, summary} = route.params;
  return (
    <Screen title={title} subtitle={subtitle}>
      <ScrollBody>
        <ServiceCard summary={summary} />
        <WorkedSheet summary={summary} />
      </ScrollBody>
    </Screen>
  );
}
