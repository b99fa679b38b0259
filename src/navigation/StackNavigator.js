import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCurrentUser } from '../hooks/useSession';
import AcceptInviteScreen from '../screens/Auth/AcceptInviteScreen';
import MagicLinkScreen from '../screens/Auth/MagicLinkScreen';
import FileViewerScreen from '../screens/Common/FileViewerScreen';
import ThreadScreen from '../screens/Common/ThreadScreen';

const Stack = createNativeStackNavigator();

const SIGNED_IN_SCREENS = {
  Thread: ThreadScreen,
  FileViewer: FileViewerScreen,
};
const SIGN_IN_LINK_SCREENS = {
  AcceptInvite: AcceptInviteScreen,
  MagicLink: MagicLinkScreen,
};

// `screens` maps route names to components; the first is the initial route.
// The routes that every role shares are added here.
const StackNavigator = ({ screens }) => {
  const currentUser = useCurrentUser();
  const allScreens = {
    ...screens,
    ...(currentUser && SIGNED_IN_SCREENS),
    ...SIGN_IN_LINK_SCREENS,
  };

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(allScreens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

export default StackNavigator;
