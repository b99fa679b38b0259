import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAttachmentUri } from '../../hooks/useAttachments';
import { useDevice } from '../../hooks/useDevice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaSource } from '../../hooks/useMedia';

// Shows a stored file ({ path }) or a server image ({ key }). `size` is
// 'thumbnail' or undefined. `placeholder` is shown until the image has loaded,
// and `fallback` if it fails. A failed image loads again on reconnection.
const AttachmentImage = ({
  attachment,
  size,
  resizeMode = 'cover',
  placeholder,
  fallback,
  style,
}) => {
  const { ProtectedImage } = useDevice().components;
  const localUri = useAttachmentUri(attachment);
  const mediaSource = useMediaSource(attachment.key, size);
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  // 'loading', 'loaded' or 'failed'.
  const [loadStatus, setLoadStatus] = useState('loading');

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && loadStatus === 'failed') {
      setLoadStatus('loading');
    }
  }

  if (loadStatus === 'failed') {
    return <View style={[styles.frame, style]}>{fallback}</View>;
  }

  const imageProps = {
    resizeMode,
    style: StyleSheet.absoluteFill,
    onLoad: () => setLoadStatus('loaded'),
    onError: () => setLoadStatus('failed'),
  };

  return (
    <View style={[styles.frame, style]}>
      {loadStatus === 'loading' && placeholder}
      {localUri && <Image source={{ uri: localUri }} {...imageProps} />}
      {!attachment.path && <ProtectedImage {...mediaSource} {...imageProps} />}
    </View>
  );
};

export default AttachmentImage;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
