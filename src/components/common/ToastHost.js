import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { repeatLastToast } from './toast';
import ToastMessage from './ToastMessage';

// Clears the screen header, so that its buttons stay reachable.
const TOP_OFFSET = 84;

// The library keeps a hidden toast mounted, where a screen reader would find it.
function renderToast({ isVisible, type, text1, props, hide }) {
  return (
    isVisible && (
      <ToastMessage
        type={type}
        text={text1}
        onRetry={props.onRetry}
        onHide={hide}
      />
    )
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

// The app has one host, and each Modal needs its own. When a Modal closes, its
// visible toast moves to the host below.
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const isVisibleRef = useRef(false);

  useEffect(
    () => () => {
      if (isVisibleRef.current) {
        repeatLastToast();
      }
    },
    [],
  );

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_OFFSET}
      onShow={() => {
        isVisibleRef.current = true;
      }}
      onHide={() => {
        isVisibleRef.current = false;
      }}
    />
  );
};

export default ToastHost;
