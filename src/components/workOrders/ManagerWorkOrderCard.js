import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import TextLink from '../common/TextLink';
import DueDateRow from './DueDateRow';
import TextExcerpt from './TextExcerpt';
import WorkOrderChips from './WorkOrderChips';
import { canConvertToOrder, isWorkOrderOpen } from './workOrderState';
import { getDeclineReasonSource } from './workOrderTexts';

const ManagerWorkOrderCard = ({ ticket, workOrder, onShowActions }) => {
  const { t } = useTranslation('workOrders');
  const hasActions =
    workOrder.allowedStatuses.length > 0 ||
    canConvertToOrder(workOrder, ticket);

  return (
    <Card testID="manager-work-order" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.details}>
          <WorkOrderChips workOrder={workOrder} />
          {isWorkOrderOpen(workOrder) && (
            <DueDateRow dueDate={workOrder.dueDate} />
          )}
        </View>
        {hasActions && (
          <TextLink label={t('manage.open')} onPress={onShowActions} />
        )}
      </View>
      {Boolean(workOrder.declineReason) && (
        <TextExcerpt source={getDeclineReasonSource(workOrder)} />
      )}
      {workOrder.emailFailed && (
        <IconRow
          icon="email-alert-outline"
          variant="caption"
          color={COLORS.error}
        >
          {t('threads:delivery.emailFailed')}
        </IconRow>
      )}
    </Card>
  );
};

export default ManagerWorkOrderCard;

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  details: { flex: 1, gap: SPACING.xs },
});
