import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { formatLocation, joinParts } from '../../utils/formatters';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Row from '../common/Row';
import Touchable from '../common/Touchable';
import { formatAssignee } from '../tickets/ticketLabels';
import TicketTitle from '../tickets/TicketTitle';

const LongRunnerRow = ({ ticket, onPress }) => {
  const { t } = useTranslation('dashboard');
  // A slow device clock must not show a long-runner as idle for 0 days.
  const idleDayCount = Math.max(
    1,
    moment().diff(ticket.lastActivityAt, 'days'),
  );

  return (
    <Touchable testID="long-runner" style={styles.row} onPress={onPress}>
      <Row>
        <View style={styles.texts}>
          <TicketTitle ticket={ticket} variant="label" />
          <AppText variant="caption" color={COLORS.textSecondary}>
            {joinParts(formatLocation(ticket), formatAssignee(ticket))}
          </AppText>
        </View>
        <Chip
          tone="danger"
          label={t('longRunners.idleDays', { count: idleDayCount })}
          style={styles.badge}
        />
      </Row>
    </Touchable>
  );
};

export default LongRunnerRow;

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  badge: { alignSelf: 'center' },
});
