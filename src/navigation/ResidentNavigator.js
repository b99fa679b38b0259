import DocumentListScreen from '../screens/Common/DocumentListScreen';
import HomeScreen from '../screens/Resident/HomeScreen';
import NewRequestScreen from '../screens/Resident/NewRequestScreen';
import TicketScreen from '../screens/Resident/TicketScreen';
import { MESSAGES_TAB, SETTINGS_TAB } from './sharedTabs';
import StackNavigator from './StackNavigator';
import TabNavigator from './TabNavigator';

const TABS = [
  { name: 'Home', component: HomeScreen, labelKey: 'tabs.home', icon: 'home' },
  MESSAGES_TAB,
  {
    name: 'Documents',
    component: DocumentListScreen,
    labelKey: 'tabs.documents',
    icon: 'file-document',
  },
  SETTINGS_TAB,
];

const ResidentTabs = () => <TabNavigator tabs={TABS} />;

const SCREENS = {
  Tabs: ResidentTabs,
  NewRequest: NewRequestScreen,
  Ticket: TicketScreen,
};

const ResidentNavigator = () => <StackNavigator screens={SCREENS} />;

export default ResidentNavigator;
