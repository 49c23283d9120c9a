import ProfileScreen from './ProfileScreen';

export default {Profile: ProfileScreen};
