import { PDF_MIME_TYPE } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import { showSuccessToast } from '../../components/common/toast';
import ImageContent from '../../components/documents/ImageContent';
import PdfContent from '../../components/documents/PdfContent';
import { RADII, SPACING } from '../../constants/theme';
import { useDevice } from '../../hooks/useDevice';
import { useDownloadedFile } from '../../hooks/useDownloadedFile';

const FileViewerScreen = ({ route }) => {
  const { t } = useTranslation('documents');
  const { files } = useDevice();
  const { title, fileKey, fileName, mimeType, documentToSave } = route.params;
  const download = useDownloadedFile({ fileKey, mimeType, documentToSave });
  const file = download.data;

  const handleExport = async () => {
    const isExported = await files.exportFile({
      path: file.path,
      name: fileName,
      type: mimeType,
    });
    if (isExported) {
      showSuccessToast(t('viewer.exported'));
    }
  };

  const renderContent = () => {
    if (!file) {
      return <QueryFallback query={download} />;
    }
    return mimeType === PDF_MIME_TYPE ? (
      <PdfContent uri={file.uri} />
    ) : (
      <ImageContent path={file.path} />
    );
  };

  const exportAction = {
    icon: 'tray-arrow-down',
    label: t('viewer.export'),
    onPress: handleExport,
  };

  return (
    <Screen title={title} actions={[file && exportAction]}>
      <View style={styles.content}>{renderContent()}</View>
    </Screen>
  );
};

export default FileViewerScreen;

const styles = StyleSheet.create({
  content: {
    flex: 1,
    overflow: 'hidden',
    marginTop: SPACING.md,
    borderTopStartRadius: RADII.card,
    borderTopEndRadius: RADII.card,
  },
});
