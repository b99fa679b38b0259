import { THREAD_FILTERS } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import PagedList from '../../components/common/PagedList';
import PillRow from '../../components/common/PillRow';
import Screen from '../../components/common/Screen';
import ThreadCard from '../../components/threads/ThreadCard';
import { getTicketRouteParams } from '../../components/threads/threadRoutes';
import { useCounts } from '../../hooks/useAccount';
import { useCurrentUser } from '../../hooks/useSession';
import { useThreads } from '../../hooks/useThreads';

const FILTERS = ['all', ...THREAD_FILTERS];

// Where each role's first thread begins.
const EMPTY_ACTION_ROUTES = {
  manager: 'NewTicket',
  resident: 'NewRequest',
  provider: 'Orders',
};

// The managers' Inbox, and without filters everyone else's Messages.
const InboxScreen = ({ navigation, route }) => {
  const { t } = useTranslation('threads');
  const currentUser = useCurrentUser();
  const { role } = currentUser;
  const isManager = role === 'manager';
  const activeFilter = route.params?.filter ?? 'all';
  const isFiltered = activeFilter !== 'all';
  const threadsQuery = useThreads({ filter: isFiltered ? activeFilter : null });
  const countsQuery = useCounts();
  const needsReplyCount = countsQuery.data?.needsReplyCount ?? 0;

  const selectFilter = filter => navigation.setParams({ filter });

  const openThread = thread => {
    const ticketParams = getTicketRouteParams(thread, currentUser);
    if (ticketParams) {
      navigation.navigate('Ticket', ticketParams);
    } else {
      navigation.navigate('Thread', { threadId: thread.id });
    }
  };

  const pills = FILTERS.map(filter => {
    const label = t(`inbox.filters.${filter}`);
    const hasCount = filter === 'needsReply' && needsReplyCount > 0;
    return {
      key: filter,
      label: hasCount ? `${label} ${needsReplyCount}` : label,
      isActive: filter === activeFilter,
      onPress: () => selectFilter(filter),
    };
  });

  const emptyState = isFiltered
    ? {
        icon: 'message-check-outline',
        title: t(`inbox.emptyFilter.${activeFilter}.title`),
        message: t(`inbox.emptyFilter.${activeFilter}.message`),
        action: {
          label: t('inbox.showAll'),
          onPress: () => selectFilter('all'),
        },
      }
    : {
        icon: 'message-text-outline',
        title: t('list.noMessages'),
        message: t(`inbox.empty.${role}.message`),
        action: {
          label: t(`inbox.empty.${role}.action`),
          onPress: () => navigation.navigate(EMPTY_ACTION_ROUTES[role]),
        },
      };

  return (
    <Screen
      title={isManager ? t('common:tabs.inbox') : t('common:tabs.messages')}
      subtitle={
        needsReplyCount > 0
          ? t('inbox.waitingCount', { count: needsReplyCount })
          : currentUser.organisation.name
      }
    >
      {isManager && <PillRow pills={pills} />}
      <PagedList
        key={activeFilter}
        query={threadsQuery}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <ThreadCard thread={item} onPress={() => openThread(item)} />
        )}
        onRefresh={() =>
          Promise.all([threadsQuery.refetch(), countsQuery.refetch()])
        }
      />
    </Screen>
  );
};

export default InboxScreen;
