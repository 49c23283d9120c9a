import Loaded, {hasData} from '../../components/layout/Loaded';
import ScrollBody from '../../components/layout/ScrollBody';
import Screen from './Screen';

/** A screen about one record. `children` and `footer` are functions of the `read`'s data. */
export default function RecordScreen({read, footer, children, ...screen}) {
  return (
    <Screen
      {...screen}
      asOf={read.asOf}
      footer={hasData(read) && footer?.(read.data)}>
      <Loaded read={read}>
        {data => (
          <ScrollBody onRefresh={read.refresh}>{children(data)}</ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
