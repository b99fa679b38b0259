import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { formatDateTime } from '../../utils/dates';
import {
  formatUserName,
  isolateDirection,
  joinParts,
} from '../../utils/formatters';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import { describeHistoryEvent } from './historyDescriptions';

const HistoryEventRow = ({ historyEvent, isLast }) => {
  const { t } = useTranslation('tickets');
  const { actorId, actorName, workOrderKind, at } = historyEvent;
  const { text, icon, tone } = describeHistoryEvent(t, historyEvent);

  return (
    <View accessible style={styles.row}>
      <View style={styles.axis}>
        <Avatar icon={icon} tone={tone} size={36} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.texts}>
        <AppText weight="semiBold">{text}</AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {joinParts(
            workOrderKind && t(`common:workOrderKind.${workOrderKind}`),
            actorId && isolateDirection(formatUserName(actorName)),
            formatDateTime(at),
          )}
        </AppText>
      </View>
    </View>
  );
};

export default HistoryEventRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  axis: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: COLORS.inactive },
  texts: { flex: 1, paddingBottom: SPACING.xl },
});
