import {ScrollView} from 'react-native';
import {Box} from '../basics';
import {usePullToRefresh} from './usePullToRefresh';

const FILL_HEIGHT = {flexGrow: 1};

/** A screen's scrolling content, with the page's gutter and the gap between its sections. */
export default function ScrollBody({onRefresh, ...props}) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={FILL_HEIGHT}>
      <Box flexGrow={1} p="l" gap="l" {...props} />
    </ScrollView>
  );
}
