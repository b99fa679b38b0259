import { useTranslation } from 'react-i18next';
import { NEW_TICKET_DRAFT_KEY } from '../../hooks/useDrafts';
import { getFieldErrorText } from '../../utils/errorText';
import TextField from '../common/TextField';
import PhotoField from '../photos/PhotoField';

const DescriptionStep = ({ request, fieldErrors, onChange }) => {
  const { t } = useTranslation('requests');

  return (
    <>
      <TextField
        multiline
        label={t('wizard.description.label')}
        placeholder={t(`wizard.description.placeholders.${request.category}`)}
        hint={t('wizard.description.hint')}
        value={request.originalText}
        error={
          fieldErrors.originalText &&
          getFieldErrorText(fieldErrors.originalText)
        }
        onChangeText={text => onChange({ text })}
      />
      <PhotoField draftKey={NEW_TICKET_DRAFT_KEY} />
    </>
  );
};

export default DescriptionStep;
