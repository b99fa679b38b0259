import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useWorkOrders } from '../../hooks/useWorkOrders';
import FontScaleLimit from '../common/FontScaleLimit';
import { useIsKeyboardVisible } from '../threads/useIsKeyboardVisible';
import FinalStatusSheet from './FinalStatusSheet';
import ForwardToProviderSheet from './ForwardToProviderSheet';
import ManagerActionSheet from './ManagerActionSheet';
import ManagerWorkOrderCard from './ManagerWorkOrderCard';
import { isWorkOrderOpen } from './workOrderState';

// One provider's newest and open work orders on `ticket`, pinned above its
// thread. The ticket's history lists the earlier ones.
const ManagerWorkOrders = ({ ticket, providerId }) => {
  const isKeyboardVisible = useIsKeyboardVisible();
  const { items } = useWorkOrders({ ticketId: ticket.id });
  // null, or { type: 'actions' | 'convert' | 'finalStatus', workOrder, status? }.
  const [sheet, setSheet] = useState(null);
  const workOrders = items
    .filter(workOrder => workOrder.providerId === providerId)
    .filter((workOrder, index) => index === 0 || isWorkOrderOpen(workOrder));

  const closeSheet = () => setSheet(null);

  return (
    <>
      {!isKeyboardVisible && (
        <FontScaleLimit>
          <ScrollView
            style={styles.list}
            contentContainerStyle={styles.content}
          >
            {workOrders.map(workOrder => (
              <ManagerWorkOrderCard
                key={workOrder.id}
                ticket={ticket}
                workOrder={workOrder}
                onShowActions={() => setSheet({ type: 'actions', workOrder })}
              />
            ))}
          </ScrollView>
        </FontScaleLimit>
      )}
      {sheet?.type === 'actions' && (
        <ManagerActionSheet
          ticket={ticket}
          workOrder={sheet.workOrder}
          onConvert={() => setSheet({ ...sheet, type: 'convert' })}
          onSelectFinalStatus={status =>
            setSheet({ ...sheet, type: 'finalStatus', status })
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'convert' && (
        <ForwardToProviderSheet
          ticket={ticket}
          initialValues={{ providerId, kind: 'order' }}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'finalStatus' && (
        <FinalStatusSheet
          workOrder={sheet.workOrder}
          status={sheet.status}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default ManagerWorkOrders;

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  content: {
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
