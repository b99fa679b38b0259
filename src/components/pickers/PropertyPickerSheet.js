import { useState } from 'react';
import { useProperties } from '../../hooks/useProperties';
import { formatAddress } from '../../utils/formatters';
import PickerSheet from '../common/PickerSheet';

function getRowProps(property) {
  return { title: property.name, subtitle: formatAddress(property) };
}

const PropertyPickerSheet = pickerProps => {
  const [search, setSearch] = useState('');
  const query = useProperties({ search });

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

export default PropertyPickerSheet;
