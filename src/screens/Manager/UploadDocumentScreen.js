import { createDocumentSchema } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { mixed } from 'yup';
import DiscardGuard from '../../components/common/DiscardGuard';
import FormTextField from '../../components/common/FormTextField';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SubmitButton from '../../components/common/SubmitButton';
import {
  showSuccessToast,
  showWarningToast,
} from '../../components/common/toast';
import AudienceFields from '../../components/documents/AudienceFields';
import { removeExtension } from '../../components/documents/documentFiles';
import FileField from '../../components/documents/FileField';
import { useCreateDocument } from '../../hooks/useDocuments';
import { useForm } from '../../hooks/useForm';

const uploadSchema = createDocumentSchema.shape({ file: mixed().required() });
const INITIAL_VALUES = {
  file: null,
  title: '',
  scope: 'property',
  scopeId: null,
  ownersOnly: false,
};

function getDefaultTitle(file) {
  return file ? removeExtension(file.name) : '';
}

const UploadDocumentScreen = ({ navigation }) => {
  const { t } = useTranslation('documents');
  const createDocument = useCreateDocument();

  // The user can leave the screen during a long upload.
  const handleSubmit = async values => {
    try {
      await createDocument.mutateAsync(values);
    } catch (error) {
      if (!navigation.isFocused()) {
        showWarningToast(t('upload.failed', { title: values.title }));
      }
      throw error;
    }
    showSuccessToast(t('upload.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const form = useForm({
    schema: uploadSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: handleSubmit,
  });

  const handleFileChange = file => {
    form.setValues(values => {
      const isTitleEdited = values.title !== getDefaultTitle(values.file);
      const title = isTitleEdited ? values.title : getDefaultTitle(file);
      return { ...values, file, title };
    });
  };

  return (
    <Screen
      title={t('upload.title')}
      backType="close"
      footer={<SubmitButton form={form} label={t('upload.submit')} />}
    >
      <ScrollContent>
        <FileField
          value={form.values.file}
          error={form.getFieldError('file')}
          disabled={form.isSubmitting}
          onChange={handleFileChange}
        />
        <FormTextField
          form={form}
          name="title"
          label={t('upload.documentTitle')}
          readOnly={form.isSubmitting}
        />
        <AudienceFields form={form} />
      </ScrollContent>
      <DiscardGuard form={form} />
    </Screen>
  );
};

export default UploadDocumentScreen;
