import { useContext } from 'react';
import { Modal, Platform } from 'react-native';
import OverlayScope, { OverlayScopeContext } from './OverlayScope';
import ToastHost from './ToastHost';
import WindowOverlay from './WindowOverlay';

/**
 * The app's only use of Modal. On iOS, a Modal that unmounts while it presents
 * another view controller dismisses that one instead of itself, and then blocks
 * every touch (react-native#54856). A screen can unmount at any time, so a
 * nested AppModal is a WindowOverlay there.
 */
const AppModal = ({
  label,
  isVisible,
  isTransparent = false,
  onRequestClose,
  children,
}) => {
  const isInOverlayScope = useContext(OverlayScopeContext);
  const content = (
    <OverlayScope>
      {children}
      <ToastHost />
    </OverlayScope>
  );

  if (isInOverlayScope && Platform.OS === 'ios') {
    return isVisible && <WindowOverlay>{content}</WindowOverlay>;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent={isTransparent}
      aria-label={label}
      visible={isVisible}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
};

export default AppModal;
