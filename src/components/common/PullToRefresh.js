import { RefreshControl } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';

// On Android, ScrollView passes its own content and style in controlProps.
const PullToRefresh = ({ onRefresh, ...controlProps }) => {
  const isOnline = useIsOnline();
  const [handleRefresh, isRefreshing] = useAsyncAction(onRefresh);

  return (
    <RefreshControl
      // A refetch stays pending for as long as the device is offline.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[COLORS.primary]}
      tintColor={COLORS.primary}
      {...controlProps}
    />
  );
};

export default PullToRefresh;
