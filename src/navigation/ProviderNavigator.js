import WorkOrderListScreen from '../screens/Provider/WorkOrderListScreen';
import WorkOrderScreen from '../screens/Provider/WorkOrderScreen';
import { MESSAGES_TAB, SETTINGS_TAB } from './sharedTabs';
import StackNavigator from './StackNavigator';
import TabNavigator from './TabNavigator';

const TABS = [
  {
    name: 'Orders',
    component: WorkOrderListScreen,
    labelKey: 'tabs.orders',
    icon: 'clipboard-text',
  },
  MESSAGES_TAB,
  SETTINGS_TAB,
];

const ProviderTabs = () => <TabNavigator tabs={TABS} />;

const SCREENS = { Tabs: ProviderTabs, WorkOrder: WorkOrderScreen };

const ProviderNavigator = () => <StackNavigator screens={SCREENS} />;

export default ProviderNavigator;
