import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorText } from '../../utils/errorText';

const ERROR_VISIBILITY_MS = 8000;

let lastToast;

function presentToast(toast) {
  lastToast = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(toast.text1);
}

export function repeatLastToast() {
  Toast.show(lastToast);
}

export function showSuccessToast(text) {
  presentToast({ type: 'success', text1: text });
}

export function showWarningToast(text, onRetry) {
  presentToast({
    type: 'error',
    text1: text,
    visibilityTime: ERROR_VISIBILITY_MS,
    props: { onRetry },
  });
}

// Offers onRetry only when the same request can succeed later.
export function showErrorToast(error, onRetry) {
  showWarningToast(
    getErrorText(error),
    error.isRetryable ? onRetry : undefined,
  );
}
