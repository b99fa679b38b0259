import { suggestTitle } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { formatAge } from '../../utils/dates';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Row from '../common/Row';

const STATUS_APPEARANCE = {
  pending: { icon: 'clock-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

const QueuedTicketHeader = ({ entry: { status, createdAt, body } }) => {
  const { t } = useTranslation('requests');

  return (
    <View style={styles.header}>
      <Row isSpread>
        <Chip
          label={t(`queue.status.${status}`)}
          {...STATUS_APPEARANCE[status]}
        />
        <AppText variant="caption" color={COLORS.textSecondary}>
          {formatAge(createdAt)}
        </AppText>
      </Row>
      <AppText variant="title">
        {body.title ?? suggestTitle(body.originalText)}
      </AppText>
    </View>
  );
};

export default QueuedTicketHeader;

const styles = StyleSheet.create({
  header: { gap: 6 },
});
