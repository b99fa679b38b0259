import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorText } from '../../utils/errorText';
import EmptyState from './EmptyState';

// What a query without data shows: not found, offline, an error, or progress.
const QueryFallback = ({ query }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if ([403, 404].includes(query.error?.status)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('states.unavailable')}
        message={getErrorText(query.error)}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('offline.title')}
        message={t('offline.nothingSaved')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('states.loadFailed')}
        message={getErrorText(query.error)}
        action={{ label: t('actions.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('states.loading')}
      size="large"
      color={COLORS.primary}
      style={styles.progress}
    />
  );
};

export default QueryFallback;

const styles = StyleSheet.create({
  progress: { flexGrow: 1, padding: SPACING.xl },
});
