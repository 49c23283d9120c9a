import applications from '../screens/applications';
import inbox from '../screens/inbox';
import leave from '../screens/leave';
import notifications from '../screens/notifications';
import records from '../screens/records';
import serviceBook from '../screens/serviceBook';
import settings from '../screens/settings';

/** Every screen behind sign-in, by route name. Any can be pushed; some are also a role's tabs. */
export const SCREENS = {
  ...applications,
  ...inbox,
  ...leave,
  ...notifications,
  ...records,
  ...serviceBook,
  ...settings,
};
