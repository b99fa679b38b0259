import InboxScreen from '../screens/Common/InboxScreen';
import SettingsScreen from '../screens/Common/SettingsScreen';

export const MESSAGES_TAB = {
  name: 'Messages',
  component: InboxScreen,
  labelKey: 'tabs.messages',
  icon: 'message-text',
  hasUnreadBadge: true,
};

export const SETTINGS_TAB = {
  name: 'Settings',
  component: SettingsScreen,
  labelKey: 'tabs.settings',
  icon: 'cog',
};
