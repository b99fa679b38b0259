import { useTranslation } from 'react-i18next';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import DashboardContent from '../../components/dashboard/DashboardContent';
import { useNewTicketAction } from '../../components/tickets/useNewTicketAction';
import { useDashboard } from '../../hooks/useDashboard';
import { useCurrentUser } from '../../hooks/useSession';

const DashboardScreen = () => {
  const { t } = useTranslation();
  const { organisation } = useCurrentUser();
  const query = useDashboard();
  const newTicketAction = useNewTicketAction();

  return (
    <Screen
      hasOverlap
      title={t('tabs.dashboard')}
      subtitle={organisation.name}
      actions={[newTicketAction]}
    >
      <ScrollContent onRefresh={query.refetch}>
        {query.data ? (
          <DashboardContent dashboard={query.data} />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
};

export default DashboardScreen;
