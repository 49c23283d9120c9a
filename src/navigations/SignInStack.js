import CodeScreen from '../screens/auth/CodeScreen';
import RequestPasswordScreen from '../screens/auth/RequestPasswordScreen';
import SetPasswordScreen from '../screens/auth/SetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import ScreenStack from './ScreenStack';

const SCREENS = {
  SignIn: SignInScreen,
  Code: CodeScreen,
  RequestPassword: RequestPasswordScreen,
  SetPassword: SetPasswordScreen,
};

export default function SignInStack() {
  return <ScreenStack screens={SCREENS} />;
}
