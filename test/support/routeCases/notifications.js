import {decidedLeave} from './leave.js';
import {EVERYONE, OWNER} from './reach.js';

export default {
  'GET /notifications': {allow: EVERYONE},
  'GET /notifications/wait': {allow: EVERYONE},
  'POST /notifications/read': {allow: EVERYONE},
  'POST /notifications/:id/read': {
    allow: OWNER,
    async request(cast) {
      await decidedLeave(cast, 'reject');
      const {items} = await cast.subject.get('/notifications');
      return {url: `/notifications/${items[0].id}/read`};
    },
  },
};
