import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';

// `status` is null until the first check, and is checked again whenever the app
// becomes active.
export function useNotificationPermission() {
  const { permissions } = useDevice();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    async function refreshStatus() {
      const checkedStatus = await permissions
        .checkPermission('notifications')
        .catch(() => 'unavailable');
      // On Android, a check reports a blocked permission as 'denied'.
      setStatus(previousStatus =>
        previousStatus === 'blocked' && checkedStatus === 'denied'
          ? 'blocked'
          : checkedStatus,
      );
    }

    refreshStatus();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshStatus();
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  const [requestPermission] = useAsyncAction(async () => {
    setStatus(await permissions.requestPermission('notifications'));
  });
  const [openSystemSettings] = useAsyncAction(() => permissions.openSettings());

  return { status, requestPermission, openSystemSettings };
}
