import { useCallback } from 'react';
import { showErrorToast } from '../components/common/toast';
import { useDevice } from './useDevice';

// openUrl rejects when no app handles the URL, such as tel: on a tablet.
export function useOpenUrl() {
  const { links } = useDevice();
  return useCallback(
    url =>
      links
        .openUrl(url)
        .catch(() => showErrorToast({ code: 'unsupported_url' })),
    [links],
  );
}
