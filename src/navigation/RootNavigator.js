import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { COLORS } from '../constants/theme';
import { useDevice } from '../hooks/useDevice';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useCurrentUser } from '../hooks/useSession';
import AuthNavigator from './AuthNavigator';
import ManagerNavigator from './ManagerNavigator';
import ProviderNavigator from './ProviderNavigator';
import ResidentNavigator from './ResidentNavigator';
import { useDeepLinks } from './useDeepLinks';

const NAVIGATORS_BY_ROLE = {
  manager: ManagerNavigator,
  resident: ResidentNavigator,
  provider: ProviderNavigator,
};

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    primary: COLORS.primary,
    background: COLORS.page,
    card: COLORS.surface,
    text: COLORS.text,
    border: COLORS.border,
    notification: COLORS.primary,
  },
};

const RootNavigator = () => {
  const { locale } = useDevice();
  const currentUser = useCurrentUser();
  const isLanguageApplied = useLanguageSync();
  const navigationRef = useNavigationContainerRef();
  const followPendingLink = useDeepLinks(navigationRef);

  if (!isLanguageApplied) {
    return null;
  }

  const Navigator = currentUser
    ? NAVIGATORS_BY_ROLE[currentUser.role]
    : AuthNavigator;

  // The key discards the navigation state when the account changes.
  return (
    <NavigationContainer
      key={currentUser?.id}
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      direction={locale.isLayoutRightToLeft() ? 'rtl' : 'ltr'}
      onReady={followPendingLink}
    >
      <Navigator />
    </NavigationContainer>
  );
};

export default RootNavigator;
