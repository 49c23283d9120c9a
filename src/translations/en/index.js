import {NOTICES, REFUSALS} from '@sevabahi/rules/texts/index.js';
import applications from './applications.json';
import auth from './auth.json';
import common from './common.json';
import home from './home.json';
import inbox from './inbox.json';
import leave from './leave.json';
import notifications from './notifications.json';
import outbox from './outbox.json';
import records from './records.json';
import serviceBook from './serviceBook.json';
import settings from './settings.json';

// The server says these in English too, so they are written once, in the rules.
const shared = {
  refusal: Object.fromEntries(
    Object.entries(REFUSALS).map(([code, [, text]]) => [code, text]),
  ),
  notice: NOTICES,
};

export default [
  shared,
  applications,
  auth,
  common,
  home,
  inbox,
  leave,
  notifications,
  outbox,
  records,
  serviceBook,
  settings,
];
