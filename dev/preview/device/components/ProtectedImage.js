import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';
import { fetchBlob } from '../localFiles';

// An <img> cannot send headers, so the image is fetched first and shown from an object URL.
const ProtectedImage = ({ url, headers, ...imageProps }) => {
  const [source, setSource] = useState();

  const loadImage = useEffectEvent(async signal => {
    try {
      const blob = await fetchBlob(url, { headers, signal });
      setSource({ uri: URL.createObjectURL(blob) });
    } catch (error) {
      if (!signal.aborted) {
        imageProps.onError?.({ nativeEvent: { error: error.message } });
      }
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    loadImage(controller.signal);
    return () => controller.abort();
  }, [url]);

  return <Image {...imageProps} source={source} />;
};

export default ProtectedImage;
