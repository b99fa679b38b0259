import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import Touchable from '../common/Touchable';

const DIAMETER = 72;

const ShutterButton = ({ onPress }) => {
  const { t } = useTranslation('photos');
  const [runAction, isRunning] = useAsyncAction(onPress);

  return (
    <Touchable
      aria-label={t('camera.shutter')}
      disabled={isRunning}
      onPress={() => runAction()}
      style={styles.ring}
    >
      <View style={styles.circle} />
    </Touchable>
  );
};

export default ShutterButton;

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    padding: SPACING.xs,
    borderWidth: SPACING.xs,
    borderColor: COLORS.onPrimary,
    borderRadius: DIAMETER / 2,
  },
  circle: {
    flex: 1,
    borderRadius: DIAMETER / 2,
    backgroundColor: COLORS.onPrimary,
  },
});
