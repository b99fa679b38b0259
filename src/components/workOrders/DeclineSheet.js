import { updateWorkOrderSchema } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useSession';
import { useSheetForm } from '../../hooks/useSheetForm';
import { useUpdateWorkOrder } from '../../hooks/useWorkOrders';
import AppText from '../common/AppText';
import FormSheet from '../common/FormSheet';
import FormTextField from '../common/FormTextField';

const DeclineSheet = ({ workOrder, onClose }) => {
  const { t } = useTranslation('workOrders');
  const { role } = useCurrentUser();
  const { mutateAsync: updateWorkOrder } = useUpdateWorkOrder();
  const form = useSheetForm({
    schema: updateWorkOrderSchema,
    initialValues: { status: 'declined', declineReason: '' },
    onSave: values => updateWorkOrder({ ...values, id: workOrder.id }),
    onClose,
  });

  return (
    <FormSheet
      title={t(`decline.${role}.title`)}
      form={form}
      submitLabel={t(`decline.${role}.submit`)}
      submitVariant="danger"
      onClose={onClose}
    >
      <AppText color={COLORS.textSecondary}>
        {t(`decline.${role}.message`)}
      </AppText>
      <FormTextField
        multiline
        form={form}
        name="declineReason"
        label={t('decline.reason')}
      />
    </FormSheet>
  );
};

export default DeclineSheet;
