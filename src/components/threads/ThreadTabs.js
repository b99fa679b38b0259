import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useThreads } from '../../hooks/useThreads';
import FontScaleLimit from '../common/FontScaleLimit';
import IconButton from '../common/IconButton';
import PillRow from '../common/PillRow';
import AddResidentSheet from './AddResidentSheet';
import { getThreadName } from './threadLabels';
import { sortTicketThreads } from './threadOrder';

// A manager's pill for each thread of `ticket`, followed by extraPills.
const ThreadTabs = ({ ticket, threadId, extraPills = [], onSelectThread }) => {
  const { t } = useTranslation('threads');
  const { items: threads } = useThreads({ ticketId: ticket.id });
  const [isAddingResident, setIsAddingResident] = useState(false);

  const threadPills = sortTicketThreads(threads).map(thread => ({
    key: thread.id,
    label: getThreadName(thread),
    icon: thread.kind === 'internal' ? 'lock-outline' : undefined,
    badgeCount: thread.unreadCount,
    isActive: thread.id === threadId,
    onPress: () => onSelectThread(thread.id),
  }));

  return (
    <View style={styles.row}>
      <FontScaleLimit>
        <PillRow pills={[...threadPills, ...extraPills]} style={styles.pills} />
      </FontScaleLimit>
      {ticket.status !== 'closed' && (
        <IconButton
          requiresNetwork
          icon="account-plus-outline"
          label={t('addResident.title')}
          color={COLORS.link}
          style={styles.addButton}
          onPress={() => setIsAddingResident(true)}
        />
      )}
      {isAddingResident && (
        <AddResidentSheet
          ticket={ticket}
          threads={threads}
          onCreated={onSelectThread}
          onClose={() => setIsAddingResident(false)}
        />
      )}
    </View>
  );
};

export default ThreadTabs;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.xs },
  pills: { flexGrow: 1, flexShrink: 1, marginTop: 0 },
  addButton: { marginEnd: SPACING.sm },
});
