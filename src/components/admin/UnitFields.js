import { UNIT_TYPES } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import FormTextField from '../common/FormTextField';
import SegmentedChoice from '../common/SegmentedChoice';

const UnitFields = ({ form }) => {
  const { t } = useTranslation('admin');
  const typeOptions = UNIT_TYPES.map(value => ({
    value,
    label: t(`common:unitType.${value}`),
  }));

  return (
    <>
      <FormTextField
        autoFocus
        form={form}
        name="label"
        label={t('units.label')}
        hint={t('units.labelHint')}
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={form.submitForm}
      />
      <SegmentedChoice
        label={t('units.type')}
        options={typeOptions}
        {...form.bindField('type')}
      />
    </>
  );
};

export default UnitFields;
