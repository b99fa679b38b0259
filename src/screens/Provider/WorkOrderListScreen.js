import { FINAL_WORK_ORDER_STATUSES } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PagedList from '../../components/common/PagedList';
import PillRow from '../../components/common/PillRow';
import Screen from '../../components/common/Screen';
import WorkOrderCard from '../../components/workOrders/WorkOrderCard';
import { useCounts } from '../../hooks/useAccount';
import { useCurrentUser } from '../../hooks/useSession';
import { useWorkOrders } from '../../hooks/useWorkOrders';

const STATUSES_BY_TAB = {
  pending: ['pending'],
  accepted: ['accepted'],
  done: FINAL_WORK_ORDER_STATUSES,
};

const WorkOrderListScreen = ({ navigation }) => {
  const { t } = useTranslation('workOrders');
  const { providerName } = useCurrentUser();
  const [activeTab, setActiveTab] = useState('pending');
  const countsQuery = useCounts();
  const query = useWorkOrders({ status: STATUSES_BY_TAB[activeTab] });
  const countsByTab = countsQuery.data?.workOrderCounts ?? {};

  const pills = Object.keys(STATUSES_BY_TAB).map(tab => ({
    key: tab,
    label: [t(`list.tabs.${tab}`), countsByTab[tab]].filter(Boolean).join(' '),
    isActive: tab === activeTab,
    onPress: () => setActiveTab(tab),
  }));

  const handleRefresh = () =>
    Promise.all([query.refetch(), countsQuery.refetch()]);

  const nonEmptyTab = Object.keys(countsByTab).find(
    tab => tab !== activeTab && countsByTab[tab] > 0,
  );
  const emptyAction = nonEmptyTab
    ? {
        label: t(`list.showTab.${nonEmptyTab}`),
        onPress: () => setActiveTab(nonEmptyTab),
      }
    : {
        label: t('list.refresh'),
        requiresNetwork: true,
        onPress: handleRefresh,
      };

  return (
    <Screen title={t('common:tabs.orders')} subtitle={providerName}>
      <PillRow pills={pills} />
      <PagedList
        key={activeTab}
        query={query}
        onRefresh={handleRefresh}
        renderItem={({ item }) => (
          <WorkOrderCard
            workOrder={item}
            onPress={() =>
              navigation.navigate('WorkOrder', { workOrderId: item.id })
            }
          />
        )}
        emptyState={{
          icon: 'clipboard-text-outline',
          title: t(`list.empty.${activeTab}.title`),
          message: t(`list.empty.${activeTab}.message`),
          action: emptyAction,
        }}
      />
    </Screen>
  );
};

export default WorkOrderListScreen;
