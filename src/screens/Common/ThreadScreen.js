import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import QueryFallback from '../../components/common/QueryFallback';
import Screen from '../../components/common/Screen';
import { getSubjectSource } from '../../components/threads/threadLabels';
import ThreadLayout from '../../components/threads/ThreadLayout';
import { useParentRoute } from '../../components/threads/threadRoutes';
import ThreadView from '../../components/threads/ThreadView';
import TranslatedText from '../../components/threads/TranslatedText';
import { useThread } from '../../hooks/useThreads';
import { useTicketRoom } from '../../hooks/useTickets';

// The target of a thread link. It replaces itself with the thread's ticket or
// work order, and shows the thread alone to a user who can open neither.
const ThreadScreen = ({ navigation, route }) => {
  const { t } = useTranslation('threads');
  const threadQuery = useThread(route.params.threadId);
  const thread = threadQuery.data;
  const { parentRoute, isLoading } = useParentRoute(thread);
  const isStandalone = Boolean(thread) && !parentRoute && !isLoading;
  useTicketRoom(isStandalone ? thread.ticketId : null);

  useEffect(() => {
    if (parentRoute) {
      navigation.replace(parentRoute.name, parentRoute.params);
    }
  }, [navigation, parentRoute]);

  if (!isStandalone) {
    return (
      <Screen title={t('title')}>
        <QueryFallback query={threadQuery} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      subtitle={thread.recipient.name}
      hasBottomInset={false}
    >
      <ThreadLayout
        threadId={thread.id}
        summary={
          <Card>
            <TranslatedText
              variant="title"
              source={getSubjectSource(thread)}
              threadId={thread.id}
            />
          </Card>
        }
        collapsedSummary={
          <AppText variant="label" numberOfLines={1} style={styles.subject}>
            {thread.subject}
          </AppText>
        }
      >
        <ThreadView threadId={thread.id} />
      </ThreadLayout>
    </Screen>
  );
};

export default ThreadScreen;

const styles = StyleSheet.create({
  subject: { flex: 1 },
});
