import { useCurrentUser } from '../hooks/useSession';
import OrganisationScreen from '../screens/Admin/OrganisationScreen';
import PropertyDetailScreen from '../screens/Admin/PropertyDetailScreen';
import PropertyListScreen from '../screens/Admin/PropertyListScreen';
import ProviderDetailScreen from '../screens/Admin/ProviderDetailScreen';
import ProviderListScreen from '../screens/Admin/ProviderListScreen';
import TeamScreen from '../screens/Admin/TeamScreen';
import UnitDetailScreen from '../screens/Admin/UnitDetailScreen';
import DocumentListScreen from '../screens/Common/DocumentListScreen';
import InboxScreen from '../screens/Common/InboxScreen';
import SettingsScreen from '../screens/Common/SettingsScreen';
import DashboardScreen from '../screens/Manager/DashboardScreen';
import MoreScreen from '../screens/Manager/MoreScreen';
import NewTicketScreen from '../screens/Manager/NewTicketScreen';
import TicketDetailScreen from '../screens/Manager/TicketDetailScreen';
import TicketListScreen from '../screens/Manager/TicketListScreen';
import UploadDocumentScreen from '../screens/Manager/UploadDocumentScreen';
import StackNavigator from './StackNavigator';
import TabNavigator from './TabNavigator';

const TABS = [
  {
    name: 'Dashboard',
    component: DashboardScreen,
    labelKey: 'tabs.dashboard',
    icon: 'view-dashboard',
  },
  {
    name: 'Tickets',
    component: TicketListScreen,
    labelKey: 'tabs.tickets',
    icon: 'clipboard-text',
  },
  {
    name: 'Inbox',
    component: InboxScreen,
    labelKey: 'tabs.inbox',
    icon: 'message-text',
    hasUnreadBadge: true,
  },
  {
    name: 'More',
    component: MoreScreen,
    labelKey: 'tabs.more',
    icon: 'dots-horizontal-circle',
  },
];

const ManagerTabs = () => <TabNavigator tabs={TABS} />;

const MANAGER_SCREENS = {
  Tabs: ManagerTabs,
  Ticket: TicketDetailScreen,
  NewTicket: NewTicketScreen,
  Documents: DocumentListScreen,
  UploadDocument: UploadDocumentScreen,
  Providers: ProviderListScreen,
  Provider: ProviderDetailScreen,
  Settings: SettingsScreen,
};

const ADMIN_SCREENS = {
  ...MANAGER_SCREENS,
  Properties: PropertyListScreen,
  Property: PropertyDetailScreen,
  Unit: UnitDetailScreen,
  Team: TeamScreen,
  Organisation: OrganisationScreen,
};

const ManagerNavigator = () => {
  const isAdmin = useCurrentUser()?.isAdmin;
  return <StackNavigator screens={isAdmin ? ADMIN_SCREENS : MANAGER_SCREENS} />;
};

export default ManagerNavigator;
