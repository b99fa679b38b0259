import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import RecentDocuments from '../../components/requests/RecentDocuments';
import TicketList from '../../components/tickets/TicketList';
import { NEW_TICKET_DRAFT_KEY, useDraft } from '../../hooks/useDrafts';
import { useQueuedTickets } from '../../hooks/useOfflineQueue';
import { useAvailableDocuments } from '../../hooks/useSavedDocuments';
import { useCurrentUser } from '../../hooks/useSession';
import { useTickets } from '../../hooks/useTickets';
import { hasContent } from '../../stores/draftStore';
import { formatLocation } from '../../utils/formatters';

const RECENT_TICKET_COUNT = 5;

// Until the user asks for older tickets, the list ends early, so that the
// documents under it stay in reach.
function limitToRecentTickets(query) {
  return {
    ...query,
    items: query.items.slice(0, RECENT_TICKET_COUNT),
    hasNextPage: false,
    fetchNextPage: undefined,
  };
}

function formatResidence(t, { units, organisation }) {
  if (units.length === 0) {
    return organisation.name;
  }
  const [{ propertyName, label }] = units;
  return units.length === 1
    ? formatLocation({ propertyName, unitLabel: label })
    : t('home.unitCount', { count: units.length });
}

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation('requests');
  const currentUser = useCurrentUser();
  const ticketsQuery = useTickets();
  const documentsQuery = useAvailableDocuments();
  const queuedEntries = useQueuedTickets();
  const hasDraft = useDraft(NEW_TICKET_DRAFT_KEY, hasContent);
  const [isExpanded, setIsExpanded] = useState(false);

  const isLimited =
    !isExpanded && ticketsQuery.items.length > RECENT_TICKET_COUNT;

  return (
    <Screen
      title={t('home.greeting', { name: currentUser.displayName })}
      subtitle={formatResidence(t, currentUser)}
    >
      <TicketList
        query={isLimited ? limitToRecentTickets(ticketsQuery) : ticketsQuery}
        queuedEntries={queuedEntries}
        onRefresh={() =>
          Promise.all([ticketsQuery.refetch(), documentsQuery.refetch()])
        }
        emptyState={{
          icon: 'clipboard-text-outline',
          title: t('home.noTickets'),
          message: t('home.noTicketsHint'),
        }}
        header={
          <>
            <Button
              icon={hasDraft ? 'pencil-outline' : 'plus'}
              label={hasDraft ? t('home.continueDraft') : t('newRequest')}
              onPress={() => navigation.navigate('NewRequest')}
            />
            <SectionHeader title={t('home.tickets')} />
          </>
        }
        footer={
          <>
            {isLimited && (
              <Button
                isCompact
                variant="secondary"
                label={t('home.showOlderTickets')}
                onPress={() => setIsExpanded(true)}
              />
            )}
            <RecentDocuments query={documentsQuery} />
          </>
        }
      />
    </Screen>
  );
};

export default HomeScreen;
