import { useCurrentUser } from '../../hooks/useSession';
import AppText from '../common/AppText';
import { getTitleLanguage } from './ticketLabels';

const TicketTitle = ({ ticket, ...textProps }) => {
  const currentUser = useCurrentUser();

  return (
    <AppText
      variant="title"
      language={getTitleLanguage(ticket, currentUser)}
      {...textProps}
    >
      {ticket.title}
    </AppText>
  );
};

export default TicketTitle;
