import ChangePasswordScreen from './ChangePasswordScreen';
import ProfileScreen from './ProfileScreen';
import SettingsScreen from './SettingsScreen';

export default {
  Profile: ProfileScreen,
  Settings: SettingsScreen,
  ChangePassword: ChangePasswordScreen,
};
