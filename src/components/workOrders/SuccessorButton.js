import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkOrders } from '../../hooks/useWorkOrders';
import Button from '../common/Button';
import { isWorkOrderOpen } from './workOrderState';

// Leads from a finished work order to an open one of the same ticket, such as
// the order that replaced an enquiry.
const SuccessorButton = ({ workOrder, style }) => {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const { items } = useWorkOrders({ ticketId: workOrder.ticketId });
  const successor = items.find(
    item => item.id !== workOrder.id && isWorkOrderOpen(item),
  );

  if (!successor) {
    return null;
  }
  return (
    <Button
      isCompact
      label={t(`openSuccessor.${successor.kind}`)}
      style={style}
      onPress={() => navigation.setParams({ workOrderId: successor.id })}
    />
  );
};

export default SuccessorButton;
