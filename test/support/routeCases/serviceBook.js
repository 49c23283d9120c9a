import {decidedLeave, registerCases} from './leave.js';
import {RECORD_READERS} from './reach.js';

export default {
  ...registerCases('/service-events'),
  'GET /service-events/:id': {
    allow: RECORD_READERS,
    async request(cast) {
      await decidedLeave(cast, 'sanction');
      const {items} = await cast.subject.get('/service-events');
      return {url: `/service-events/${items[0].id}`};
    },
  },
};
