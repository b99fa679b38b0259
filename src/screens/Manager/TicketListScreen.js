import { OPEN_TICKET_STATUSES } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/common/Screen';
import { countTickets } from '../../components/dashboard/ticketCounts';
import FilteredTicketList from '../../components/tickets/FilteredTicketList';
import { buildListParams } from '../../components/tickets/ticketFilters';
import { useNewTicketAction } from '../../components/tickets/useNewTicketAction';
import { useDashboard } from '../../hooks/useDashboard';

const TicketListScreen = ({ navigation, route }) => {
  const { t } = useTranslation('tickets');
  const { data: dashboard, refetch: refetchDashboard } = useDashboard();
  const newTicketAction = useNewTicketAction();
  const { filters, listKey } = route.params ?? {};

  return (
    <Screen
      title={t('common:tabs.tickets')}
      subtitle={
        dashboard &&
        t('list.openCount', {
          count: countTickets(dashboard, OPEN_TICKET_STATUSES),
        })
      }
      actions={[newTicketAction]}
    >
      <FilteredTicketList
        key={listKey}
        initialFilters={filters}
        isOrganisationEmpty={
          Boolean(dashboard) && countTickets(dashboard) === 0
        }
        onShowAll={() => navigation.setParams(buildListParams({}))}
        onRefresh={refetchDashboard}
      />
    </Screen>
  );
};

export default TicketListScreen;
