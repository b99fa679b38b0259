import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import { COLORS, RADII, SHADOWS, SPACING } from '../constants/theme';
import { useCounts } from '../hooks/useAccount';
import TabLabel from './TabLabel';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 62;

// Each tab is { name, component, labelKey, icon, hasUnreadBadge? }.
const TabNavigator = ({ tabs }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: counts } = useCounts();

  const buildTabOptions = ({ labelKey, icon, hasUnreadBadge }) => {
    const title = t(labelKey);
    const count = hasUnreadBadge ? counts?.unreadThreadCount : 0;
    return {
      title,
      tabBarAccessibilityLabel: count
        ? `${title}, ${t('unreadCount', { count })}`
        : title,
      tabBarLabel: ({ color }) => (
        <TabLabel title={title} color={color} unreadCount={count} />
      ),
      tabBarIcon: ({ focused, color }) => (
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={24}
          color={color}
        />
      ),
    };
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: COLORS.placeholder,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {tabs.map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={buildTabOptions(tab)}
        />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;

const styles = StyleSheet.create({
  bar: {
    ...SHADOWS.tabBar,
    paddingTop: SPACING.xs,
    borderTopWidth: 0,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
  },
});
