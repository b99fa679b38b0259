import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import { showSuccessToast } from '../common/toast';

export function useCopyText() {
  const { t } = useTranslation('threads');
  const { clipboard } = useDevice();

  return function copyText(text) {
    clipboard.copyText(text);
    showSuccessToast(t('actions.copied'));
  };
}
