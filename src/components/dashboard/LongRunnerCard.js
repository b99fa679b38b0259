import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useSession';
import Card from '../common/Card';
import Divider from '../common/Divider';
import IconRow from '../common/IconRow';
import SectionHeader from '../common/SectionHeader';
import LongRunnerRow from './LongRunnerRow';

const MAX_ROW_COUNT = 5;

const LongRunnerCard = ({ tickets, totalCount, onOpenTicket, onShowAll }) => {
  const { t } = useTranslation('dashboard');
  const { longRunnerDays } = useCurrentUser().organisation;
  const showAllAction = totalCount > 0 && {
    label: t('longRunners.showAll', { total: totalCount }),
    onPress: onShowAll,
  };

  return (
    <Card>
      <SectionHeader title={t('longRunners.title')} action={showAllAction} />
      {totalCount === 0 && (
        <IconRow icon="check-circle-outline">
          {t('longRunners.empty', { count: longRunnerDays })}
        </IconRow>
      )}
      {tickets.slice(0, MAX_ROW_COUNT).map((ticket, index) => (
        <Fragment key={ticket.id}>
          {index > 0 && <Divider />}
          <LongRunnerRow
            ticket={ticket}
            onPress={() => onOpenTicket(ticket.id)}
          />
        </Fragment>
      ))}
    </Card>
  );
};

export default LongRunnerCard;
