import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';

const NoteBox = ({ title, text, children, style }) => (
  <View style={[styles.note, style]}>
    {Boolean(title) && <AppText variant="label">{title}</AppText>}
    {Boolean(text) && <AppText variant="small">{text}</AppText>}
    {children}
  </View>
);

export default NoteBox;

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderStartWidth: 3,
    borderStartColor: COLORS.noteEdge,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.note,
  },
});
