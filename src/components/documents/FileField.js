import { MAX_DOCUMENT_BYTES } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { formatFileSize } from '../../utils/formatters';
import PickerField from '../common/PickerField';
import { pickDocumentFile } from './documentFiles';

// Calls onChange with a LocalFile, or with null after a refused pick.
const FileField = ({ value, error, disabled, onChange }) => {
  const { t } = useTranslation('documents');
  const device = useDevice();
  const [pickError, setPickError] = useState(null);
  const maxSize = formatFileSize(MAX_DOCUMENT_BYTES);

  const rejectFile = errorText => {
    setPickError(errorText);
    onChange(null);
  };

  const [pickFile, isPicking] = useAsyncAction(async () => {
    try {
      const file = await pickDocumentFile(device);
      if (file?.sizeBytes > MAX_DOCUMENT_BYTES) {
        rejectFile(t('upload.tooLarge', { maxSize }));
      } else if (file) {
        setPickError(null);
        onChange(file);
      }
    } catch {
      rejectFile(t('upload.unreadable'));
    }
  });

  return (
    <PickerField
      icon="paperclip"
      label={t('upload.file')}
      valueText={value?.name}
      detail={value && formatFileSize(value.sizeBytes)}
      hint={t('upload.fileHint', { maxSize })}
      error={pickError ?? error}
      disabled={disabled || isPicking}
      onPress={pickFile}
    />
  );
};

export default FileField;
