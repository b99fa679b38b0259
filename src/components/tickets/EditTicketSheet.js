import { updateTicketSchema } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import FormSheet from '../common/FormSheet';
import FormTextField from '../common/FormTextField';
import SelectField from '../common/SelectField';
import { listCategoryOptions } from './ticketLabels';

// A translated title can exceed the length limit, so initialTitle is not validated.
function buildEditSchema(initialTitle) {
  return updateTicketSchema.shape({
    title: updateTicketSchema.fields.title.transform(title =>
      title === initialTitle ? undefined : title,
    ),
  });
}

const EditTicketSheet = ({ ticket, onSave, onClose }) => {
  const { t } = useTranslation('tickets');
  const [initialValues] = useState({
    title: ticket.title,
    category: ticket.category,
  });
  const form = useForm({
    schema: buildEditSchema(initialValues.title),
    initialValues,
    // Sending an unchanged title would replace the original with its translation.
    onSubmit: async ({ title, category }) => {
      await onSave(
        title === initialValues.title ? { category } : { title, category },
      );
      onClose();
    },
  });

  return (
    <FormSheet title={t('edit.title')} form={form} onClose={onClose}>
      <FormTextField
        multiline
        submitBehavior="blurAndSubmit"
        form={form}
        name="title"
        label={t('fields.title')}
        hint={t('edit.titleHint')}
      />
      <SelectField
        label={t('fields.category')}
        options={listCategoryOptions()}
        {...form.bindField('category')}
      />
    </FormSheet>
  );
};

export default EditTicketSheet;
