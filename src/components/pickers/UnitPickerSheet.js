import { useState } from 'react';
import { useUnits } from '../../hooks/useUnits';
import PickerSheet from '../common/PickerSheet';

function getRowProps(unit) {
  return { title: unit.label, subtitle: unit.propertyName };
}

const UnitPickerSheet = ({ propertyId, ...pickerProps }) => {
  const [search, setSearch] = useState('');
  const query = useUnits({ propertyId, search });

  return (
    <PickerSheet
      query={query}
      search={search}
      onSearch={setSearch}
      getRowProps={getRowProps}
      {...pickerProps}
    />
  );
};

export default UnitPickerSheet;
