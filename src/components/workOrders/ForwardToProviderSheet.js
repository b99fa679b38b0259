import { createWorkOrderSchema, WORK_ORDER_KINDS } from '@domelda/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { useProvider } from '../../hooks/useProviders';
import { useCreateWorkOrder } from '../../hooks/useWorkOrders';
import FormSheet from '../common/FormSheet';
import FormTextField from '../common/FormTextField';
import PickerField from '../common/PickerField';
import SegmentedChoice from '../common/SegmentedChoice';
import DueDateField from './DueDateField';
import NoteShortcuts from './NoteShortcuts';
import ProviderPickerSheet from './ProviderPickerSheet';
import ProviderPreview from './ProviderPreview';
import { formatProviderDetail } from './workOrderTexts';

const DEFAULT_VALUES = {
  providerId: null,
  kind: 'order',
  note: '',
  dueDate: null,
};

const ForwardToProviderSheet = ({
  ticket,
  initialValues,
  onCreated,
  onClose,
}) => {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const { mutateAsync: createWorkOrder } = useCreateWorkOrder();
  const initialProvider = useProvider(initialValues?.providerId).data;
  const [selectedProvider, setSelectedProvider] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const provider = selectedProvider ?? initialProvider;
  const form = useForm({
    schema: createWorkOrderSchema,
    initialValues: { ...DEFAULT_VALUES, ...initialValues },
    onSubmit: async values => {
      const workOrder = await createWorkOrder({
        ...values,
        ticketId: ticket.id,
      });
      onClose();
      onCreated?.(workOrder);
    },
  });
  const { kind, note, dueDate } = form.values;

  const handleSelectProvider = newProvider => {
    setSelectedProvider(newProvider);
    form.setFieldValue('providerId', newProvider.id);
  };

  // Closes the sheet, so it is offered only while there is no note to lose.
  const handleOpenDirectory = () => {
    onClose();
    navigation.navigate('Providers');
  };

  if (isPicking) {
    return (
      <ProviderPickerSheet
        selectedId={provider?.id}
        onSelect={handleSelectProvider}
        onOpenDirectory={note ? undefined : handleOpenDirectory}
        onClose={() => setIsPicking(false)}
      />
    );
  }

  return (
    <FormSheet
      title={t('forward.title')}
      form={form}
      submitLabel={t(`forward.submit.${kind}`)}
      onClose={onClose}
    >
      <PickerField
        label={t('common:partyType.provider')}
        valueText={provider?.companyName}
        detail={provider && formatProviderDetail(provider)}
        error={form.getFieldError('providerId')}
        onPress={() => setIsPicking(true)}
      />
      <SegmentedChoice
        options={WORK_ORDER_KINDS.map(value => ({
          value,
          label: t(`common:workOrderKind.${value}`),
        }))}
        {...form.bindField('kind')}
      />
      <FormTextField
        multiline
        form={form}
        name="note"
        label={t('note.label')}
        placeholder={t(`note.placeholder.${kind}`)}
      />
      <NoteShortcuts
        ticket={ticket}
        note={note}
        onChange={form.bindField('note').onChange}
      />
      <DueDateField {...form.bindField('dueDate')} />
      <ProviderPreview
        ticket={ticket}
        provider={provider}
        note={note}
        dueDate={dueDate}
      />
    </FormSheet>
  );
};

export default ForwardToProviderSheet;
