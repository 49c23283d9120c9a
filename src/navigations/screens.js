import applications from '../screens/applications';
import audit from '../screens/audit';
import imports from '../screens/imports';
import inbox from '../screens/inbox';
import incumbency from '../screens/incumbency';
import leave from '../screens/leave';
import loans from '../screens/loans';
import notifications from '../screens/notifications';
import orders from '../screens/orders';
import outbox from '../screens/outbox';
import payroll from '../screens/payroll';
import pension from '../screens/pension';
import records from '../screens/records';
import salary from '../screens/salary';
import serviceBook from '../screens/serviceBook';
import settings from '../screens/settings';
import submissions from '../screens/submissions';

/** Every screen behind sign-in, by route name. Any can be pushed; some are also a role's tabs. */
export const SCREENS = {
  ...applications,
  ...audit,
  ...imports,
  ...inbox,
  ...incumbency,
  ...leave,
  ...loans,
  ...notifications,
  ...orders,
  ...outbox,
  ...payroll,
  ...pension,
  ...records,
  ...salary,
  ...serviceBook,
  ...settings,
  ...submissions,
};
