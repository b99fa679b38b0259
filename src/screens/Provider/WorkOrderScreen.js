import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import WorkOrderStatusChip from '../../components/common/WorkOrderStatusChip';
import ThreadLayout from '../../components/threads/ThreadLayout';
import ThreadView from '../../components/threads/ThreadView';
import FinalStatusSheet from '../../components/workOrders/FinalStatusSheet';
import ProviderActions from '../../components/workOrders/ProviderActions';
import SuccessorButton from '../../components/workOrders/SuccessorButton';
import TextExcerpt from '../../components/workOrders/TextExcerpt';
import { isWorkOrderOpen } from '../../components/workOrders/workOrderState';
import WorkOrderSummary from '../../components/workOrders/WorkOrderSummary';
import { getTitleSource } from '../../components/workOrders/workOrderTexts';
import { SPACING } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { useTicketRoom } from '../../hooks/useTickets';
import { useWorkOrder } from '../../hooks/useWorkOrders';
import { formatTicketNumber, joinParts } from '../../utils/formatters';

const WorkOrderScreen = ({ route }) => {
  const { t } = useTranslation();
  const { organisation } = useCurrentUser();
  const query = useWorkOrder(route.params.workOrderId);
  const [finalStatus, setFinalStatus] = useState(null);
  const workOrder = query.data;
  useTicketRoom(workOrder?.ticketId);

  if (!workOrder) {
    return (
      <Screen title={t('workOrderKind.order')} subtitle={organisation.name}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={joinParts(
        t(`workOrderKind.${workOrder.kind}`),
        formatTicketNumber(workOrder.ticket.number),
      )}
      subtitle={organisation.name}
      hasBottomInset={false}
    >
      <ThreadLayout
        threadId={workOrder.threadId}
        summary={<WorkOrderSummary workOrder={workOrder} />}
        collapsedSummary={
          <>
            <WorkOrderStatusChip status={workOrder.status} />
            <TextExcerpt
              variant="label"
              numberOfLines={1}
              source={getTitleSource(workOrder)}
              style={styles.title}
            />
          </>
        }
      >
        {/* Outside the summary, so that the actions stay visible when it collapses or scrolls. */}
        {isWorkOrderOpen(workOrder) ? (
          <ProviderActions
            workOrder={workOrder}
            style={styles.actions}
            onSelectFinalStatus={setFinalStatus}
          />
        ) : (
          <SuccessorButton workOrder={workOrder} style={styles.actions} />
        )}
        <ThreadView threadId={workOrder.threadId} onRefresh={query.refetch} />
      </ThreadLayout>
      {finalStatus && (
        <FinalStatusSheet
          workOrder={workOrder}
          status={finalStatus}
          onClose={() => setFinalStatus(null)}
        />
      )}
    </Screen>
  );
};

export default WorkOrderScreen;

const styles = StyleSheet.create({
  title: { flex: 1 },
  actions: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
