import InboxScreen from './InboxScreen';

export default {Inbox: InboxScreen};
