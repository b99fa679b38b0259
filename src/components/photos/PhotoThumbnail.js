import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import AttachmentImage from './AttachmentImage';

const REMOVE_BADGE_SIZE = 24;

// `position` is { number, total }, for the accessibility labels.
const PhotoThumbnail = ({
  photo,
  position,
  size,
  onOpen,
  onRemove,
  onRetry,
}) => {
  const { t } = useTranslation('photos');
  const canRetry = photo.uploadStatus === 'failed' && Boolean(onRetry);

  return (
    <View style={onRemove && styles.removable}>
      <Touchable
        aria-label={
          canRetry ? t('retryUpload', position) : t('position', position)
        }
        onPress={() => (canRetry ? onRetry() : onOpen())}
        style={styles.thumbnail}
      >
        <AttachmentImage
          attachment={photo}
          size="thumbnail"
          placeholder={<Icon name="image" size={24} color={COLORS.surface} />}
          fallback={<Icon name="image-off-outline" size={24} />}
          style={{ width: size, height: size }}
        />
        {canRetry && (
          <View style={[StyleSheet.absoluteFill, styles.retryOverlay]}>
            <Icon name="refresh" size={28} color={COLORS.onPrimary} />
          </View>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('remove', position)}
          onPress={() => onRemove(photo)}
          style={styles.removeButton}
        >
          <View style={styles.removeBadge}>
            <Icon name="close" size={14} color={COLORS.onPrimary} />
          </View>
        </Touchable>
      )}
    </View>
  );
};

export default PhotoThumbnail;

const styles = StyleSheet.create({
  removable: { paddingTop: SPACING.sm, paddingEnd: SPACING.sm },
  thumbnail: {
    overflow: 'hidden',
    borderRadius: RADII.chip,
    backgroundColor: COLORS.inactive,
  },
  retryOverlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.backdrop,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    alignItems: 'flex-end',
  },
  removeBadge: {
    width: REMOVE_BADGE_SIZE,
    height: REMOVE_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: COLORS.surface,
    borderRadius: REMOVE_BADGE_SIZE / 2,
    backgroundColor: COLORS.banner,
  },
});
