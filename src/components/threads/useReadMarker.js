import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMarkThreadRead } from '../../hooks/useThreads';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppActive() {
  return AppState.currentState === 'active';
}

/**
 * Moves the thread's read marker to viewableSequenceNumber while the screen is
 * focused and the app active. Returns the highest sequenceNumber that the user
 * has had on screen. Nothing is sent while isEnabled is false.
 */
export function useReadMarker({ thread, viewableSequenceNumber, isEnabled }) {
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
  const isOnline = useIsOnline();
  const { mutate: markThreadRead } = useMarkThreadRead();
  const [sequenceNumber, setSequenceNumber] = useState(0);

  if (isFocused && isActive && viewableSequenceNumber > sequenceNumber) {
    setSequenceNumber(viewableSequenceNumber);
  }
  const isUpdateDue =
    isEnabled && isOnline && sequenceNumber > thread.readSequenceNumber;

  useEffect(() => {
    if (isUpdateDue) {
      markThreadRead({ id: thread.id, sequenceNumber });
    }
  }, [isUpdateDue, markThreadRead, sequenceNumber, thread.id]);

  return Math.max(sequenceNumber, thread.readSequenceNumber);
}
