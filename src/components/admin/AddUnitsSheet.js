import { createUnitSchema } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useCreateUnit } from '../../hooks/useUnits';
import FormSheet from '../common/FormSheet';
import IconRow from '../common/IconRow';
import UnitFields from './UnitFields';

// Stays open after each unit and keeps its type, ready for the next label.
const AddUnitsSheet = ({ propertyId, initialType = 'rental', onClose }) => {
  const { t } = useTranslation('admin');
  const createUnit = useCreateUnit();
  const [addedLabel, setAddedLabel] = useState(null);
  const form = useForm({
    schema: createUnitSchema,
    initialValues: { label: '', type: initialType },
    onSubmit: async ({ label, type }, { resetForm }) => {
      await createUnit.mutateAsync({ propertyId, label, type });
      setAddedLabel(label);
      resetForm({ values: { label: '', type } });
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('units.add')}
      submitLabel={t('common:actions.add')}
      onClose={onClose}
    >
      {addedLabel && (
        <IconRow aria-live="polite" icon="check-circle" color={COLORS.success}>
          {t('units.added', { label: addedLabel })}
        </IconRow>
      )}
      <UnitFields form={form} />
    </FormSheet>
  );
};

export default AddUnitsSheet;
