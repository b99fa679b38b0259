import { useEffect } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequestTranslations } from '../../hooks/useThreads';

// Sends one request when isMissing becomes true, and one after each reconnection.
// A response that leaves isMissing true causes no further request.
export function useMissingTranslations(threadId, isMissing) {
  const isOnline = useIsOnline();
  const { mutate: requestTranslations } = useRequestTranslations();

  useEffect(() => {
    if (threadId && isMissing && isOnline) {
      requestTranslations(threadId);
    }
  }, [isMissing, isOnline, requestTranslations, threadId]);
}
