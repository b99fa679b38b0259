import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useThreads } from '../../hooks/useThreads';
import {
  formatLocation,
  formatTicketNumber,
  joinParts,
} from '../../utils/formatters';
import QueryFallback from '../common/QueryFallback';
import Screen from '../common/Screen';
import TicketStatusChip from '../common/TicketStatusChip';
import ThreadLayout from '../threads/ThreadLayout';
import ThreadTabs from '../threads/ThreadTabs';
import ThreadView from '../threads/ThreadView';
import ManagerWorkOrders from '../workOrders/ManagerWorkOrders';
import TicketHistory from './TicketHistory';
import TicketSheets from './TicketSheets';
import TicketSummary from './TicketSummary';
import TicketTitle from './TicketTitle';

// A ticket without a reporter opens on its internal notes.
function getDefaultThreadId(ticket, threads) {
  return ticket.threadId ?? threads.find(({ kind }) => kind === 'internal')?.id;
}

const TicketDetail = ({ ticket, initialThreadId, onRefresh }) => {
  const { t } = useTranslation('tickets');
  const threadsQuery = useThreads({ ticketId: ticket.id });
  const [selectedTab, setSelectedTab] = useState({ threadId: initialThreadId });
  const [sheetName, setSheetName] = useState(null);
  const { isHistory = false } = selectedTab;
  const defaultThreadId = getDefaultThreadId(ticket, threadsQuery.items);
  const threadId = isHistory ? null : (selectedTab.threadId ?? defaultThreadId);
  const providerId = threadsQuery.items.find(
    ({ id }) => id === threadId,
  )?.providerId;

  const selectThread = id => setSelectedTab({ threadId: id });
  const showHistory = () => setSelectedTab({ isHistory: true });

  const menuAction = {
    icon: 'dots-vertical',
    label: t('detail.moreActions'),
    onPress: () => setSheetName('menu'),
  };
  const historyPill = {
    key: 'history',
    label: t('history.title'),
    isActive: isHistory,
    onPress: showHistory,
  };

  const renderTab = () => {
    if (isHistory) {
      return <TicketHistory ticketId={ticket.id} />;
    }
    if (!threadId) {
      return <QueryFallback query={threadsQuery} />;
    }
    return (
      <ThreadView
        threadId={threadId}
        onSelectThread={selectThread}
        onRefresh={() => Promise.all([onRefresh(), threadsQuery.refetch()])}
      />
    );
  };

  return (
    <Screen
      title={t('detail.numberedTitle', {
        number: formatTicketNumber(ticket.number),
      })}
      subtitle={joinParts(
        t(`common:category.${ticket.category}`),
        formatLocation(ticket),
      )}
      actions={[menuAction]}
      hasBottomInset={isHistory}
    >
      <ThreadLayout
        threadId={threadId}
        isLongThread={isHistory || Boolean(providerId)}
        summary={
          <TicketSummary
            ticket={ticket}
            threadId={defaultThreadId}
            onOpenSheet={setSheetName}
          />
        }
        collapsedSummary={
          <>
            <TicketStatusChip status={ticket.status} />
            <TicketTitle
              ticket={ticket}
              variant="label"
              numberOfLines={1}
              style={styles.title}
            />
          </>
        }
      >
        <ThreadTabs
          ticket={ticket}
          threadId={threadId}
          extraPills={[historyPill]}
          onSelectThread={selectThread}
        />
        {providerId && (
          <ManagerWorkOrders ticket={ticket} providerId={providerId} />
        )}
        {renderTab()}
      </ThreadLayout>
      <TicketSheets
        ticket={ticket}
        sheetName={sheetName}
        onChangeSheet={setSheetName}
        onSelectThread={selectThread}
        onShowHistory={showHistory}
      />
    </Screen>
  );
};

export default TicketDetail;

const styles = StyleSheet.create({
  title: { flex: 1 },
});
