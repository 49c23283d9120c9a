import {upload, uploadRequest} from '../attachments.js';
import {EVERYONE, OWNER} from './reach.js';

// Who may open a file that a record carries is in test/server/attachments.test.js.
const onUnattached = suffix => ({
  allow: OWNER,
  request: async ({subject}) => ({
    url: `/attachments/${(await upload(subject)).id}${suffix}`,
  }),
});

export default {
  'POST /attachments': {allow: EVERYONE, request: () => uploadRequest()},
  'GET /attachments/:id': onUnattached(''),
  'GET /attachments/:id/details': onUnattached('/details'),
};
