import { COLORS } from '../../constants/theme';
import { formatAge } from '../../utils/dates';
import {
  formatTicketNumber,
  isolateDirection,
  joinParts,
} from '../../utils/formatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import NoteBox from '../common/NoteBox';
import Row from '../common/Row';
import DeclineReason from './DeclineReason';
import DueDateRow from './DueDateRow';
import TextExcerpt from './TextExcerpt';
import WorkOrderChips from './WorkOrderChips';
import { isWorkOrderOpen } from './workOrderState';
import { getNoteSource, getTitleSource } from './workOrderTexts';

// A row of the provider's list. An open order has no status chip, because its tab names the status.
const WorkOrderCard = ({ workOrder, onPress }) => {
  const { ticket } = workOrder;
  const isOpen = isWorkOrderOpen(workOrder);

  return (
    <Card onPress={onPress}>
      <Row isSpread>
        <WorkOrderChips workOrder={workOrder} hasStatus={!isOpen} />
        <AppText variant="caption" color={COLORS.textSecondary}>
          {joinParts(
            formatTicketNumber(ticket.number),
            formatAge(workOrder.createdAt),
          )}
        </AppText>
      </Row>
      <TextExcerpt
        variant="title"
        numberOfLines={0}
        source={getTitleSource(workOrder)}
      />
      <IconRow icon="map-marker-outline">
        {isolateDirection(ticket.address)}
      </IconRow>
      {isOpen && <DueDateRow dueDate={workOrder.dueDate} />}
      {isOpen && Boolean(workOrder.note) && (
        <NoteBox>
          <TextExcerpt source={getNoteSource(workOrder)} />
        </NoteBox>
      )}
      <DeclineReason workOrder={workOrder} />
    </Card>
  );
};

export default WorkOrderCard;
