import { useEffect, useState } from 'react';
import { restoreLanguage, selectLanguage } from '../stores/languageStore';
import { useDevice } from './useDevice';
import { useCurrentUser, useSessionStatus } from './useSession';

// Applies the account's language, or the stored one while signed out.
// Returns false until the session is restored and its language is applied.
export function useLanguageSync() {
  const device = useDevice();
  const isRestoring = useSessionStatus() === 'restoring';
  const accountLanguage = useCurrentUser()?.language;
  const [isApplied, setIsApplied] = useState(false);

  useEffect(() => {
    if (isRestoring) {
      return;
    }
    const languageChange = accountLanguage
      ? selectLanguage(device, accountLanguage)
      : restoreLanguage(device);
    languageChange.finally(() => setIsApplied(true));
  }, [accountLanguage, device, isRestoring]);

  return isApplied;
}
