import { createUnitSchema } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '../../hooks/useSheetForm';
import { useUpdateUnit } from '../../hooks/useUnits';
import FormSheet from '../common/FormSheet';
import UnitFields from './UnitFields';

const EditUnitSheet = ({ unit, onClose }) => {
  const { t } = useTranslation('admin');
  const updateUnit = useUpdateUnit();
  const form = useSheetForm({
    schema: createUnitSchema,
    initialValues: { label: unit.label, type: unit.type },
    onSave: values => updateUnit.mutateAsync({ id: unit.id, ...values }),
    onClose,
  });

  return (
    <FormSheet form={form} title={t('units.edit')} onClose={onClose}>
      <UnitFields form={form} />
    </FormSheet>
  );
};

export default EditUnitSheet;
