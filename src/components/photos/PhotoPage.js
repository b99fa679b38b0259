import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import AttachmentImage from './AttachmentImage';

// ScrollView zooms on iOS only.
const MAX_ZOOM_SCALE = 4;

const PhotoPage = ({ photo, width, height }) => {
  const { t } = useTranslation('photos');
  const [retryCount, setRetryCount] = useState(0);

  const placeholder = (
    <ActivityIndicator
      aria-label={t('common:states.loading')}
      size="large"
      color={COLORS.onPrimary}
    />
  );
  const fallback = (
    <View style={styles.fallback}>
      <Icon name="image-off-outline" size={64} color={COLORS.onPrimary} />
      <AppText color={COLORS.onPrimary} style={styles.message}>
        {t('viewer.loadFailed')}
      </AppText>
      <Button
        label={t('common:actions.retry')}
        onPress={() => setRetryCount(retryCount + 1)}
      />
    </View>
  );

  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      alwaysBounceVertical={false}
      style={{ width, height }}
    >
      <AttachmentImage
        key={retryCount}
        attachment={photo}
        resizeMode="contain"
        placeholder={placeholder}
        fallback={fallback}
        style={{ width, height }}
      />
    </ScrollView>
  );
};

export default PhotoPage;

const styles = StyleSheet.create({
  fallback: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
  message: { textAlign: 'center' },
});
