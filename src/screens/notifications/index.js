import NotificationsScreen from './NotificationsScreen';

export default {Notifications: NotificationsScreen};
