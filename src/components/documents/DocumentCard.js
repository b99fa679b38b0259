import { PDF_MIME_TYPE } from '@domelda/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsDocumentSaved } from '../../hooks/useSavedDocuments';
import { useCurrentUser } from '../../hooks/useSession';
import { formatFileSize, joinParts } from '../../utils/formatters';
import ListRow from '../common/ListRow';

const PDF_APPEARANCE = { icon: 'file-pdf-box', tone: 'danger' };
const IMAGE_APPEARANCE = { icon: 'image-outline', tone: 'info' };

// Opens the document. For a resident, that also saves it for offline reading.
const DocumentCard = ({ document, ...rowProps }) => {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const isResident = useCurrentUser().role === 'resident';
  const isSaved = useIsDocumentSaved(document.id);
  const { title, fileKey, fileName, mimeType, sizeBytes } = document;

  const handlePress = () =>
    navigation.navigate('FileViewer', {
      title,
      fileKey,
      fileName,
      mimeType,
      documentToSave: isResident ? document : undefined,
    });

  return (
    <ListRow
      isCard
      title={title}
      subtitle={joinParts(
        formatFileSize(sizeBytes),
        isSaved && t('savedOnDevice'),
      )}
      trailing={null}
      onPress={handlePress}
      {...(mimeType === PDF_MIME_TYPE ? PDF_APPEARANCE : IMAGE_APPEARANCE)}
      {...rowProps}
    />
  );
};

export default DocumentCard;
