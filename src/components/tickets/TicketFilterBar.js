import { NO_ASSIGNEE, TICKET_STATUSES } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PillRow from '../common/PillRow';
import PropertyPickerSheet from '../pickers/PropertyPickerSheet';
import UserPickerSheet from '../pickers/UserPickerSheet';
import FilterOptionSheet from './FilterOptionSheet';
import { ANY_OPEN_STATUS } from './ticketFilters';
import { listCategoryOptions } from './ticketLabels';

const ALL_RECORDS_ID = 'all';

function findLabel(options, value) {
  return options.find(option => option.value === value)?.label;
}

const TicketFilterBar = ({ filters, onChange }) => {
  const { t } = useTranslation('tickets');
  const [sheetName, setSheetName] = useState(null);
  // The pills of the initial filters come first, so that none is scrolled out of view.
  const [initialFilters] = useState(filters);
  const { status, property, assignee, category, longRunner } = filters;
  const categoryOptions = listCategoryOptions();
  const statusOptions = [
    { value: ANY_OPEN_STATUS, label: t('filters.open') },
    ...TICKET_STATUSES.map(value => ({
      value,
      label: t(`common:ticketStatus.${value}`),
    })),
  ];

  const setFilter = (name, value) => onChange({ ...filters, [name]: value });

  const buildMenuPill = (name, valueText) => ({
    key: name,
    label: valueText ?? t(`fields.${name}`),
    'aria-label': [t(`fields.${name}`), valueText].filter(Boolean).join(', '),
    hasMenu: true,
    isActive: Boolean(valueText),
    onPress: () => setSheetName(name),
  });

  const pills = [
    buildMenuPill('status', findLabel(statusOptions, status)),
    buildMenuPill('property', property?.name),
    buildMenuPill(
      'assignee',
      assignee?.id === NO_ASSIGNEE
        ? t('common:unassigned')
        : assignee?.displayName,
    ),
    buildMenuPill('category', findLabel(categoryOptions, category)),
    {
      key: 'longRunner',
      role: 'checkbox',
      'aria-checked': Boolean(longRunner),
      'aria-selected': undefined,
      label: t('longRunner'),
      icon: 'clock-outline',
      isActive: Boolean(longRunner),
      onPress: () => setFilter('longRunner', longRunner ? undefined : true),
    },
  ];

  const sheetProps = sheetName && {
    title: t(`fields.${sheetName}`),
    onClose: () => setSheetName(null),
  };
  const optionSheetProps = {
    ...sheetProps,
    value: filters[sheetName],
    onSelect: value => setFilter(sheetName, value),
  };
  const recordSheetProps = {
    ...sheetProps,
    selectedId: filters[sheetName]?.id ?? ALL_RECORDS_ID,
    onSelect: record =>
      setFilter(sheetName, record.id === ALL_RECORDS_ID ? undefined : record),
  };

  return (
    <>
      <PillRow
        pills={[
          ...pills.filter(({ key }) => initialFilters[key]),
          ...pills.filter(({ key }) => !initialFilters[key]),
        ]}
      />
      {sheetName === 'status' && (
        <FilterOptionSheet
          allLabel={t('filters.allStatuses')}
          options={statusOptions}
          {...optionSheetProps}
        />
      )}
      {sheetName === 'category' && (
        <FilterOptionSheet
          allLabel={t('filters.allCategories')}
          options={categoryOptions}
          {...optionSheetProps}
        />
      )}
      {sheetName === 'property' && (
        <PropertyPickerSheet
          fixedOptions={[
            { id: ALL_RECORDS_ID, title: t('filters.allProperties') },
          ]}
          {...recordSheetProps}
        />
      )}
      {sheetName === 'assignee' && (
        <UserPickerSheet
          filters={{ role: 'manager' }}
          fixedOptions={[
            { id: ALL_RECORDS_ID, title: t('filters.allAssignees') },
            { id: NO_ASSIGNEE, title: t('common:unassigned') },
          ]}
          {...recordSheetProps}
        />
      )}
    </>
  );
};

export default TicketFilterBar;
