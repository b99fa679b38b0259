import { createPropertySchema } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '../../hooks/useSheetForm';
import FormSheet from '../common/FormSheet';
import FormTextField from '../common/FormTextField';

// Without `property`, the form starts empty.
const PropertyFormSheet = ({ property, onSave, onClose }) => {
  const { t } = useTranslation('admin');
  const form = useSheetForm({
    schema: createPropertySchema,
    initialValues: {
      name: property?.name ?? '',
      street: property?.street ?? '',
      postcode: property?.postcode ?? '',
      city: property?.city ?? '',
    },
    onSave,
    onClose,
  });

  return (
    <FormSheet
      form={form}
      title={property ? t('properties.edit') : t('properties.add')}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        type="name"
        label={t('fields.name')}
      />
      <FormTextField
        form={form}
        name="street"
        type="name"
        label={t('properties.street')}
      />
      <FormTextField
        form={form}
        name="postcode"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('properties.postcode')}
      />
      <FormTextField
        form={form}
        name="city"
        type="name"
        label={t('properties.city')}
      />
    </FormSheet>
  );
};

export default PropertyFormSheet;
