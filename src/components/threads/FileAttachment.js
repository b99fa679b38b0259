import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { formatFileSize } from '../../utils/formatters';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Touchable from '../common/Touchable';
import { SURFACE_PALETTE } from './textPalettes';

const FileAttachment = ({
  file,
  palette = SURFACE_PALETTE,
  trailing,
  style,
  onPress,
}) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      style={[styles.row, { backgroundColor: palette.attachment }, style]}
      onPress={onPress}
    >
      <Avatar icon="file-pdf-box" tone="danger" size={36} />
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={palette.text}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {file.name}
        </AppText>
        <AppText variant="caption" color={palette.secondary}>
          {formatFileSize(file.sizeBytes)}
        </AppText>
      </View>
      {trailing}
    </Container>
  );
};

export default FileAttachment;

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.sm,
    borderRadius: RADII.card,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
