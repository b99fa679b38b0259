import { COLORS } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { formatAge } from '../../utils/dates';
import {
  formatLocation,
  formatTicketNumber,
  joinParts,
} from '../../utils/formatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CountBadge from '../common/CountBadge';
import IconRow from '../common/IconRow';
import Row from '../common/Row';
import TicketStatusChip from '../common/TicketStatusChip';
import { getAssigneeText } from '../requests/assigneeText';
import LongRunnerChip from './LongRunnerChip';
import { formatAssignee } from './ticketLabels';
import TicketTitle from './TicketTitle';

const TicketCard = ({ ticket, onPress }) => {
  const { role, units, organisation } = useCurrentUser();
  const isManager = role === 'manager';
  const assigneeText = isManager
    ? formatAssignee(ticket)
    : getAssigneeText(ticket);

  return (
    <Card testID="ticket-card" onPress={onPress}>
      <Row isSpread>
        <Row>
          <TicketStatusChip status={ticket.status} />
          {ticket.longRunner && <LongRunnerChip />}
        </Row>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {joinParts(
            formatTicketNumber(ticket.number),
            formatAge(ticket.createdAt),
          )}
        </AppText>
      </Row>
      <TicketTitle ticket={ticket} />
      {(isManager || units.length > 1) && (
        <IconRow icon="home-outline">{formatLocation(ticket)}</IconRow>
      )}
      <IconRow
        icon="account-outline"
        trailing={<CountBadge count={ticket.unreadCount} />}
      >
        {assigneeText ?? organisation.name}
      </IconRow>
    </Card>
  );
};

export default TicketCard;
