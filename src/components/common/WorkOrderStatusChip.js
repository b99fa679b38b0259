import { useTranslation } from 'react-i18next';
import { WORK_ORDER_STATUS_TONES } from '../../constants/appearance';
import Chip from './Chip';

const WorkOrderStatusChip = ({ status }) => {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`workOrderStatus.${status}`)}
      tone={WORK_ORDER_STATUS_TONES[status]}
    />
  );
};

export default WorkOrderStatusChip;
