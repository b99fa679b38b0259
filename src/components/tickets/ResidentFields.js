import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLocation } from '../../utils/formatters';
import PickerField from '../common/PickerField';
import SelectField from '../common/SelectField';
import UserPickerSheet from '../pickers/UserPickerSheet';
import { listLocations } from '../requests/requestDraft';
import { getResidentLocation } from './ticketDraft';

const ResidentFields = ({ draft, getFieldError, onChange }) => {
  const { t } = useTranslation('tickets');
  const [isPicking, setIsPicking] = useState(false);
  const { resident } = draft;
  const locationOptions = listLocations(resident?.units ?? []).map(
    ({ id, propertyName, unitLabel = t('requests:commonArea') }) => ({
      value: id,
      label: formatLocation({ propertyName, unitLabel }),
    }),
  );
  const hasLocations = locationOptions.length > 0;

  const selectResident = ({ id, displayName, units }) =>
    onChange({ resident: { id, displayName, units }, locationId: null });

  return (
    <>
      <PickerField
        label={t('fields.resident')}
        icon="account-outline"
        valueText={resident?.displayName}
        error={
          resident && !hasLocations
            ? t('form.noUnits')
            : getFieldError('reporterId')
        }
        onPress={() => setIsPicking(true)}
      />
      {hasLocations && (
        <SelectField
          label={t('fields.unit')}
          icon="home-outline"
          options={locationOptions}
          value={getResidentLocation(draft).locationId}
          error={getFieldError('propertyId')}
          onChange={locationId => onChange({ locationId })}
        />
      )}
      {isPicking && (
        <UserPickerSheet
          title={t('fields.resident')}
          filters={{ role: 'resident' }}
          selectedId={resident?.id}
          emptyState={{
            icon: 'account-off-outline',
            title: t('form.noResidents'),
            message: t('form.setupHint'),
          }}
          onSelect={selectResident}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default ResidentFields;
