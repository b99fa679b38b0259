import { DOCUMENT_SCOPES } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLocation } from '../../utils/formatters';
import NoteBox from '../common/NoteBox';
import PickerField from '../common/PickerField';
import RowGroup from '../common/RowGroup';
import SegmentedChoice from '../common/SegmentedChoice';
import SwitchRow from '../common/SwitchRow';
import PropertyPickerSheet from '../pickers/PropertyPickerSheet';
import UnitPickerSheet from '../pickers/UnitPickerSheet';

function getAudienceKey({ scope, ownersOnly }) {
  if (scope === 'org') {
    return ownersOnly ? 'audience.allOwners' : 'audience.allResidents';
  }
  return ownersOnly ? 'audience.owners' : 'audience.residents';
}

// Edits the form's scope, scopeId and ownersOnly, and names the resulting readers.
const AudienceFields = ({ form }) => {
  const { t } = useTranslation('documents');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [scopeName, setScopeName] = useState(null);
  // Once the user has turned ownersOnly on, a change of scope leaves it on.
  const [isRestrictedByUser, setIsRestrictedByUser] = useState(false);
  const { scope, scopeId, ownersOnly } = form.values;

  const changeScope = (
    newScope,
    { id = null, name = null, hasOwner = false } = {},
  ) => {
    setScopeName(name);
    form.setValues(values => ({
      ...values,
      scope: newScope,
      scopeId: id,
      ownersOnly: isRestrictedByUser || hasOwner,
    }));
  };

  const handleSelectUnit = ({ id, propertyName, label, hasOwner }) => {
    const name = formatLocation({ propertyName, unitLabel: label });
    changeScope('unit', { id, name, hasOwner });
  };

  const handleOwnersOnlyChange = value => {
    setIsRestrictedByUser(value);
    form.setFieldValue('ownersOnly', value);
  };

  const pickerProps = {
    title: t(`scope.${scope}`),
    selectedId: scopeId,
    onClose: () => setIsPickerOpen(false),
  };

  return (
    <>
      <SegmentedChoice
        label={t('upload.scope')}
        options={DOCUMENT_SCOPES.map(value => ({
          value,
          label: t(`scope.${value}`),
        }))}
        value={scope}
        disabled={form.isSubmitting}
        onChange={newScope => newScope !== scope && changeScope(newScope)}
      />
      {scope !== 'org' && (
        <PickerField
          label={t(`scope.${scope}`)}
          valueText={scopeName}
          error={form.getFieldError('scopeId')}
          disabled={form.isSubmitting}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon="lock-outline"
          title={t('ownersOnly')}
          value={ownersOnly}
          disabled={form.isSubmitting}
          onChange={handleOwnersOnlyChange}
        />
      </RowGroup>
      {(scope === 'org' || scopeId !== null) && (
        <NoteBox
          title={t('audience.title')}
          text={t(getAudienceKey(form.values), { name: scopeName })}
        />
      )}
      {isPickerOpen && scope === 'property' && (
        <PropertyPickerSheet
          onSelect={property => changeScope('property', property)}
          {...pickerProps}
        />
      )}
      {isPickerOpen && scope === 'unit' && (
        <UnitPickerSheet onSelect={handleSelectUnit} {...pickerProps} />
      )}
    </>
  );
};

export default AudienceFields;
