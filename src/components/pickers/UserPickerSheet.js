import { useState } from 'react';
import { useUsers } from '../../hooks/useUsers';
import { formatResidentUnit } from '../../utils/formatters';
import PickerSheet from '../common/PickerSheet';

const MAX_LISTED_UNIT_COUNT = 3;

function getRowProps(user) {
  const unitLines = user.units
    .slice(0, MAX_LISTED_UNIT_COUNT)
    .map(formatResidentUnit);
  return {
    title: user.displayName,
    subtitle: unitLines.join('\n') || user.email,
  };
}

const UserPickerSheet = ({ filters, ...pickerProps }) => {
  const [search, setSearch] = useState('');
  const query = useUsers({ active: true, ...filters, search });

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

export default UserPickerSheet;
