import { NO_ASSIGNEE } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { TICKET_STATUS_TONES } from '../../constants/appearance';
import { SIZES, SPACING } from '../../constants/theme';
import { OPEN_FILTERS } from '../tickets/ticketFilters';
import { TICKET_STATUS_ICONS } from '../tickets/ticketLabels';
import CountPill from './CountPill';
import CountTile from './CountTile';
import { countTickets } from './ticketCounts';

// minWidth is in points at the normal text size. The percentages leave room for the gaps.
const GRID_LAYOUTS = [
  { minWidth: 600, tileWidth: '21%', needsReplyWidth: '46%' },
  { minWidth: 260, tileWidth: '46%', needsReplyWidth: '100%' },
  { minWidth: 0, tileWidth: '100%', needsReplyWidth: '100%' },
];

const DashboardCounts = ({ dashboard, onOpenTickets, onOpenNeedsReply }) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = Math.min(width, SIZES.maxContentWidth) / fontScale;
  const { tileWidth, needsReplyWidth } = GRID_LAYOUTS.find(
    ({ minWidth }) => scaledWidth >= minWidth,
  );
  const tileStyle = [styles.cell, { flexBasis: tileWidth }];
  const pillStyle = [styles.cell, { minWidth: tileWidth }];

  const getStatusProps = status => ({
    label: t(`ticketStatus.${status}`),
    count: dashboard.statusCounts[status],
    onPress: () => onOpenTickets({ status }),
  });

  const renderStatusTile = status => (
    <CountTile
      icon={TICKET_STATUS_ICONS[status]}
      tone={TICKET_STATUS_TONES[status]}
      style={tileStyle}
      {...getStatusProps(status)}
    />
  );

  return (
    <View style={styles.grid}>
      {renderStatusTile('new')}
      <CountTile
        label={t('unassigned')}
        count={dashboard.unassignedCount}
        icon="account-question-outline"
        tone="danger"
        style={tileStyle}
        onPress={() =>
          onOpenTickets({ ...OPEN_FILTERS, assignee: { id: NO_ASSIGNEE } })
        }
      />
      {renderStatusTile('in_progress')}
      {renderStatusTile('waiting_provider')}
      {countTickets(dashboard) > 0 && (
        <>
          <CountPill
            label={t('threads:inbox.filters.needsReply')}
            count={dashboard.needsReplyCount}
            icon="message-reply-text-outline"
            tone={dashboard.needsReplyCount > 0 ? 'warning' : undefined}
            style={[styles.cell, { minWidth: needsReplyWidth }]}
            onPress={onOpenNeedsReply}
          />
          <CountPill style={pillStyle} {...getStatusProps('resolved')} />
          <CountPill style={pillStyle} {...getStatusProps('closed')} />
        </>
      )}
    </View>
  );
};

export default DashboardCounts;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
