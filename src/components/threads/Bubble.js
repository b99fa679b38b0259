import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const TAIL_RADIUS = 2;

// onShowActions is reached by the button beside the bubble, or by a long press.
const Bubble = ({
  isOutgoing,
  isNote,
  isGroupStart,
  onShowActions,
  children,
}) => {
  const { t } = useTranslation('threads');

  return (
    <View
      style={[
        styles.row,
        isOutgoing && styles.outgoingRow,
        isGroupStart && styles.groupStart,
      ]}
    >
      <Pressable
        // An accessible element would hide its links from screen readers.
        accessible={false}
        tabIndex={-1}
        onLongPress={onShowActions}
        style={[
          styles.bubble,
          isOutgoing ? styles.outgoing : styles.incoming,
          isNote && styles.note,
        ]}
      >
        {children}
      </Pressable>
      {onShowActions && (
        <Touchable
          aria-label={t('actions.title')}
          style={styles.actionsButton}
          onPress={onShowActions}
        >
          <Icon name="dots-horizontal" size={18} color={COLORS.placeholder} />
        </Touchable>
      )}
    </View>
  );
};

export default Bubble;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: 3 },
  outgoingRow: { flexDirection: 'row-reverse' },
  groupStart: { paddingTop: 10 },
  bubble: {
    maxWidth: '80%',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: RADII.bubble,
  },
  outgoing: {
    borderColor: COLORS.primaryDark,
    borderBottomEndRadius: TAIL_RADIUS,
    backgroundColor: COLORS.primaryDark,
  },
  incoming: {
    borderColor: COLORS.border,
    borderBottomStartRadius: TAIL_RADIUS,
    backgroundColor: COLORS.surface,
  },
  note: { borderColor: COLORS.noteEdge, backgroundColor: COLORS.note },
  actionsButton: { alignItems: 'center', justifyContent: 'center' },
});
