import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQueuedTickets } from '../../hooks/useOfflineQueue';
import { useCurrentUser } from '../../hooks/useSession';
import EmptyState from '../common/EmptyState';
import QueuedTicketCard from '../tickets/QueuedTicketCard';
import { OPEN_FILTERS, buildListParams } from '../tickets/ticketFilters';
import { useNewTicketAction } from '../tickets/useNewTicketAction';
import DashboardCounts from './DashboardCounts';
import LongRunnerCard from './LongRunnerCard';
import PropertyChart from './PropertyChart';
import { countTickets } from './ticketCounts';

const DashboardContent = ({ dashboard }) => {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { isAdmin } = useCurrentUser();
  const newTicketAction = useNewTicketAction();
  const queuedEntries = useQueuedTickets();
  const hasTickets = countTickets(dashboard) > 0;

  const openTickets = filters =>
    navigation.navigate('Tickets', buildListParams(filters));

  const propertiesAction = {
    icon: 'home-city-outline',
    label: t('empty.openProperties'),
    onPress: () => navigation.navigate('Properties'),
  };

  return (
    <>
      <DashboardCounts
        dashboard={dashboard}
        onOpenTickets={openTickets}
        onOpenNeedsReply={() =>
          navigation.navigate('Inbox', { filter: 'needsReply' })
        }
      />
      {queuedEntries.map(entry => (
        <QueuedTicketCard key={entry.id} entry={entry} />
      ))}
      {hasTickets && (
        <>
          <LongRunnerCard
            tickets={dashboard.longRunners}
            totalCount={dashboard.longRunnerCount}
            onOpenTicket={ticketId =>
              navigation.navigate('Ticket', { ticketId })
            }
            onShowAll={() => openTickets({ ...OPEN_FILTERS, longRunner: true })}
          />
          <PropertyChart
            propertyCounts={dashboard.openTicketCountsByProperty}
            onOpenProperty={property =>
              openTickets({ ...OPEN_FILTERS, property })
            }
          />
        </>
      )}
      {!hasTickets && queuedEntries.length === 0 && (
        <EmptyState
          icon="clipboard-text-outline"
          title={t('tickets:list.empty')}
          message={isAdmin ? t('empty.adminHint') : t('tickets:list.emptyHint')}
          action={isAdmin ? propertiesAction : newTicketAction}
        />
      )}
    </>
  );
};

export default DashboardContent;
