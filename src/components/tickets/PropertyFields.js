import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickerField from '../common/PickerField';
import PropertyPickerSheet from '../pickers/PropertyPickerSheet';
import UnitPickerSheet from '../pickers/UnitPickerSheet';

const COMMON_AREA_ID = 'commonArea';

const PropertyFields = ({
  draft: { property, unit },
  getFieldError,
  onChange,
}) => {
  const { t } = useTranslation('tickets');
  const [sheetName, setSheetName] = useState(null);

  const closeSheet = () => setSheetName(null);

  return (
    <>
      <PickerField
        label={t('fields.property')}
        icon="home-city-outline"
        valueText={property?.name}
        error={getFieldError('propertyId')}
        onPress={() => setSheetName('property')}
      />
      {property && (
        <PickerField
          label={t('fields.unit')}
          icon="home-outline"
          valueText={unit?.label ?? t('requests:commonArea')}
          onPress={() => setSheetName('unit')}
        />
      )}
      {sheetName === 'property' && (
        <PropertyPickerSheet
          title={t('fields.property')}
          selectedId={property?.id}
          emptyState={{
            icon: 'home-city-outline',
            title: t('form.noProperties'),
            message: t('form.setupHint'),
          }}
          onSelect={({ id, name }) =>
            onChange({ property: { id, name }, unit: null })
          }
          onClose={closeSheet}
        />
      )}
      {sheetName === 'unit' && (
        <UnitPickerSheet
          title={t('fields.unit')}
          propertyId={property.id}
          fixedOptions={[
            { id: COMMON_AREA_ID, title: t('requests:commonArea') },
          ]}
          selectedId={unit?.id ?? COMMON_AREA_ID}
          onSelect={({ id, label }) =>
            onChange({ unit: id === COMMON_AREA_ID ? null : { id, label } })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default PropertyFields;
