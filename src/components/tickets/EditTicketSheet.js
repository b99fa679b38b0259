import { updateTicketSchema } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '../../hooks/useSheetForm';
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
  const form = useSheetForm({
    schema: buildEditSchema(initialValues.title),
    initialValues,
    // Sending an unchanged title would replace the original with its translation.
    onSave: ({ title, category }) =>
      onSave(
        title === initialValues.title ? { category } : { title, category },
      ),
    onClose,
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
