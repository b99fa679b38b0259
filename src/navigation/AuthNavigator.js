import MagicLinkSentScreen from '../screens/Auth/MagicLinkSentScreen';
import SignInScreen from '../screens/Auth/SignInScreen';
import StackNavigator from './StackNavigator';

const SCREENS = { SignIn: SignInScreen, MagicLinkSent: MagicLinkSentScreen };

const AuthNavigator = () => <StackNavigator screens={SCREENS} />;

export default AuthNavigator;
