import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedTickets } from '../../hooks/useOfflineQueue';
import { useTickets } from '../../hooks/useTickets';
import SearchField from '../common/SearchField';
import TicketFilterBar from './TicketFilterBar';
import {
  OPEN_FILTERS,
  buildTicketQuery,
  hasFilters,
  includesEveryOpenTicket,
} from './ticketFilters';
import TicketList from './TicketList';
import { useNewTicketAction } from './useNewTicketAction';

const FilteredTicketList = ({
  initialFilters = OPEN_FILTERS,
  isOrganisationEmpty,
  onShowAll,
  onRefresh,
}) => {
  const { t } = useTranslation('tickets');
  const [filters, setFilters] = useState(initialFilters);
  const [search, setSearch] = useState('');
  const parameters = { ...buildTicketQuery(filters), search };
  const query = useTickets(parameters);
  const queuedEntries = useQueuedTickets();
  const newTicketAction = useNewTicketAction();
  const areQueuedEntriesListed = !search && includesEveryOpenTicket(filters);

  const noTicketsState = {
    icon: 'clipboard-text-outline',
    title: t('list.empty'),
    message: t('list.emptyHint'),
    action: newTicketAction,
  };
  const noMatchesState = {
    icon: 'clipboard-text-search-outline',
    title: t('list.noMatches'),
    message: t('list.noMatchesHint'),
    action:
      search && hasFilters(filters)
        ? { label: t('list.searchAll'), onPress: () => setFilters({}) }
        : { label: t('list.showAll'), onPress: onShowAll },
  };

  return (
    <>
      <SearchField placeholder={t('list.search')} onSearch={setSearch} />
      <TicketFilterBar filters={filters} onChange={setFilters} />
      <TicketList
        // Another result starts scrolled to its top.
        key={JSON.stringify(parameters)}
        query={query}
        queuedEntries={areQueuedEntriesListed ? queuedEntries : []}
        emptyState={isOrganisationEmpty ? noTicketsState : noMatchesState}
        keyboardDismissMode="on-drag"
        onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
      />
    </>
  );
};

export default FilteredTicketList;
