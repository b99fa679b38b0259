import { useTranslation } from 'react-i18next';
import Chip from '../common/Chip';
import Row from '../common/Row';
import WorkOrderStatusChip from '../common/WorkOrderStatusChip';
import { isWorkOrderOverdue } from './workOrderState';

const KIND_TONES = { enquiry: 'info', order: 'provider' };

const WorkOrderChips = ({ workOrder, hasKind = true, hasStatus = true }) => {
  const { t } = useTranslation('workOrders');
  const { kind, status } = workOrder;

  return (
    <Row>
      {hasKind && (
        <Chip
          label={t(`common:workOrderKind.${kind}`)}
          tone={KIND_TONES[kind]}
        />
      )}
      {hasStatus && <WorkOrderStatusChip status={status} />}
      {isWorkOrderOverdue(workOrder) && (
        <Chip label={t('overdue')} tone="danger" />
      )}
    </Row>
  );
};

export default WorkOrderChips;
