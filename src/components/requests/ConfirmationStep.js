import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { useCurrentUser } from '../../hooks/useSession';
import { getFieldErrorText } from '../../utils/errorText';
import { isolateDirection } from '../../utils/formatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Field from '../common/Field';
import OptionRow from '../common/OptionRow';
import RowGroup from '../common/RowGroup';
import TextField from '../common/TextField';
import PhotoGrid from '../photos/PhotoGrid';
import { listLocations } from './requestDraft';

const ConfirmationStep = ({ request, fieldErrors, onChange }) => {
  const { t } = useTranslation('requests');
  const { units } = useCurrentUser();

  const renderLocation = ({ id, propertyName, unitId, unitLabel }) => (
    <OptionRow
      key={id}
      icon={unitId ? 'home-outline' : 'stairs'}
      title={
        unitId
          ? t('wizard.confirmation.unit', {
              label: isolateDirection(unitLabel),
            })
          : t('commonArea')
      }
      subtitle={isolateDirection(propertyName)}
      isSelected={id === request.locationId}
      onPress={() => onChange({ locationId: id })}
    />
  );

  return (
    <>
      <TextField
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        label={t('wizard.confirmation.title')}
        hint={t('wizard.confirmation.titleHint')}
        value={request.title}
        error={fieldErrors.title && getFieldErrorText(fieldErrors.title)}
        onChangeText={title => onChange({ title })}
      />
      <Field
        label={t('wizard.confirmation.location')}
        hint={t('wizard.confirmation.locationHint')}
        error={fieldErrors.propertyId && t('wizard.confirmation.noLocation')}
      >
        <View role="radiogroup" aria-label={t('wizard.confirmation.location')}>
          <RowGroup>{listLocations(units).map(renderLocation)}</RowGroup>
        </View>
      </Field>
      <Field label={t('wizard.confirmation.summary')}>
        <Card>
          <Chip
            label={t(`common:category.${request.category}`)}
            {...CATEGORY_APPEARANCE[request.category]}
          />
          <AppText>{request.originalText.trim()}</AppText>
          <PhotoGrid photos={request.photos} />
        </Card>
      </Field>
    </>
  );
};

export default ConfirmationStep;
