import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useDevice } from '../../hooks/useDevice';
import EmptyState from '../common/EmptyState';

const PdfContent = ({ uri }) => {
  const { t } = useTranslation('documents');
  const { PdfView } = useDevice().components;
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="file-alert-outline"
        title={t('viewer.renderFailed')}
        message={t('viewer.renderFailedHint')}
      />
    );
  }
  return (
    <PdfView uri={uri} style={styles.pdf} onError={() => setHasFailed(true)} />
  );
};

export default PdfContent;

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: COLORS.page },
});
