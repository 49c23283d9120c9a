import {useSync} from '../hooks/useSync';
import {SyncContext} from '../screens/frames/SyncContext';
import LiveNotifications from '../screens/notifications/LiveNotifications';
import RoleTabs from './RoleTabs';
import {SCREENS} from './screens';
import ScreenStack from './ScreenStack';

const stack = <ScreenStack screens={{Tabs: RoleTabs, ...SCREENS}} />;

export default function MainStack() {
  return (
    <SyncContext value={useSync()}>
      {stack}
      <LiveNotifications />
    </SyncContext>
  );
}
