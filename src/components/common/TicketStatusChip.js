import { useTranslation } from 'react-i18next';
import { TICKET_STATUS_TONES } from '../../constants/appearance';
import Chip from './Chip';

const TicketStatusChip = ({ status }) => {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`ticketStatus.${status}`)}
      tone={TICKET_STATUS_TONES[status]}
    />
  );
};

export default TicketStatusChip;
