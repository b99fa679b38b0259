import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useQueuedMessages } from '../../hooks/useOfflineQueue';
import { useCurrentUser } from '../../hooks/useSession';
import { formatListTime } from '../../utils/dates';
import { formatTicketNumber } from '../../utils/formatters';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Row from '../common/Row';
import { getTextVersions } from './textVersions';
import {
  getPartyLabel,
  getSubjectSource,
  getThreadAvatar,
  getThreadName,
} from './threadLabels';
import ThreadPreview from './ThreadPreview';
import WaitingChip from './WaitingChip';

const CAPTION_PROPS = {
  variant: 'caption',
  color: COLORS.textSecondary,
  numberOfLines: 1,
};

const ThreadCard = ({ thread, onPress }) => {
  const { t } = useTranslation('threads');
  const { role, readingLanguage } = useCurrentUser();
  const entries = useQueuedMessages(thread.id);
  const entryStatuses = entries.map(({ status }) => status);
  const subject = getTextVersions(getSubjectSource(thread), {
    readingLanguage,
  }).primary;
  const { needsReplySince, ticketNumber } = thread;

  return (
    <Card style={styles.card} onPress={onPress}>
      <Avatar {...getThreadAvatar(thread)} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={[styles.line, styles.party]}>
            <AppText weight="bold" numberOfLines={2} style={styles.truncated}>
              {getThreadName(thread)}
            </AppText>
            {role === 'manager' && (
              <AppText {...CAPTION_PROPS} style={styles.fixed}>
                {getPartyLabel(thread)}
              </AppText>
            )}
          </View>
          <AppText {...CAPTION_PROPS} style={styles.fixed}>
            {formatListTime(thread.lastActivityAt)}
          </AppText>
        </View>
        <View style={styles.line}>
          {ticketNumber !== null && (
            <AppText {...CAPTION_PROPS} style={styles.fixed}>
              {formatTicketNumber(ticketNumber)}
            </AppText>
          )}
          <AppText
            {...CAPTION_PROPS}
            language={subject.language}
            style={styles.truncated}
          >
            {subject.text}
          </AppText>
        </View>
        <ThreadPreview thread={thread} />
        {(Boolean(needsReplySince) || entries.length > 0) && (
          <Row style={styles.chips}>
            {Boolean(needsReplySince) && (
              <WaitingChip needsReplySince={needsReplySince} />
            )}
            {entryStatuses.includes('pending') && (
              <Chip icon="clock-outline" label={t('delivery.pending')} />
            )}
            {entryStatuses.includes('failed') && (
              <Chip
                icon="alert-circle-outline"
                tone="danger"
                label={t('delivery.failed')}
              />
            )}
          </Row>
        )}
      </View>
    </Card>
  );
};

export default ThreadCard;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: 6 },
  party: { flex: 1, flexWrap: 'wrap' },
  truncated: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  chips: { marginTop: 2 },
});
