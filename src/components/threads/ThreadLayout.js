import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useThread } from '../../hooks/useThreads';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FontScaleLimit from '../common/FontScaleLimit';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

// Leaves room for a pill row, the composer and one message.
const MIN_THREAD_HEIGHT = 240;
// With less of the window left by the summary, a thread is long with fewer messages.
const SMALL_REMAINING_HEIGHT = 430;
const LONG_THREAD_MESSAGE_COUNT = { regular: 6, small: 2 };

/**
 * A summary card above a thread. It collapses to one line with the keyboard
 * open, and once the thread is long. After that only the user expands it, so it
 * does not jump between threads. `summary` is unmounted while collapsed.
 */
const ThreadLayout = ({
  threadId,
  isLongThread = false,
  summary,
  collapsedSummary,
  children,
}) => {
  const { t } = useTranslation('threads');
  const isKeyboardVisible = useIsKeyboardVisible();
  const messageCount = useThread(threadId).data?.lastSequenceNumber ?? 0;
  // 'initial', 'collapsed' or 'expanded'.
  const [summaryState, setSummaryState] = useState('initial');
  const [summaryHeight, setSummaryHeight] = useState(0);
  const isThreadSmall =
    useWindowDimensions().height - summaryHeight < SMALL_REMAINING_HEIGHT;
  const isLong =
    isLongThread ||
    messageCount >=
      LONG_THREAD_MESSAGE_COUNT[isThreadSmall ? 'small' : 'regular'];
  const isCollapsed = summaryState === 'collapsed' || isKeyboardVisible;

  if (summaryState === 'initial' && isLong) {
    setSummaryState('collapsed');
  }

  const handleExpand = () => {
    Keyboard.dismiss();
    setSummaryState('expanded');
  };

  return (
    <View style={styles.container}>
      {isCollapsed ? (
        <Card
          testID="collapsed-summary"
          aria-expanded={false}
          accessibilityHint={t('summary.show')}
          style={styles.collapsedSummary}
          onPress={handleExpand}
        >
          <View style={styles.collapsedContent}>
            <FontScaleLimit>{collapsedSummary}</FontScaleLimit>
          </View>
          <Icon name="chevron-down" />
        </Card>
      ) : (
        <ScrollView
          style={styles.summary}
          contentContainerStyle={styles.summaryContent}
          onContentSizeChange={(width, height) => setSummaryHeight(height)}
        >
          {summary}
        </ScrollView>
      )}
      {!isCollapsed && (summaryState === 'expanded' || isThreadSmall) && (
        <Touchable
          aria-expanded
          style={styles.collapseButton}
          onPress={() => setSummaryState('collapsed')}
        >
          <FontScaleLimit>
            <AppText variant="caption" weight="bold" color={COLORS.link}>
              {t('summary.hide')}
            </AppText>
          </FontScaleLimit>
          <Icon name="chevron-up" size={16} color={COLORS.link} />
        </Touchable>
      )}
      <View style={[styles.container, !isCollapsed && styles.thread]}>
        {children}
      </View>
    </View>
  );
};

export default ThreadLayout;

const styles = StyleSheet.create({
  container: { flex: 1 },
  summary: { flexGrow: 0 },
  summaryContent: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  collapsedSummary: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  collapsedContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  collapseButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.sm,
    zIndex: 1,
  },
  thread: { minHeight: MIN_THREAD_HEIGHT },
});
