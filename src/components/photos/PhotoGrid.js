import { useState } from 'react';
import { View } from 'react-native';
import Row from '../common/Row';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewer from './PhotoViewer';

// Five fit one row of a card on a 360 pt screen.
const DEFAULT_SIZE = 52;

// `size` is the edge of a thumbnail in points. Renders nothing without photos.
const PhotoGrid = ({ photos, size = DEFAULT_SIZE, onRemove, onRetry }) => {
  const [openIndex, setOpenIndex] = useState(null);

  if (photos.length === 0) {
    return null;
  }
  return (
    <View>
      <Row>
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.path ?? photo.key}
            photo={photo}
            position={{ number: index + 1, total: photos.length }}
            size={size}
            onOpen={() => setOpenIndex(index)}
            onRemove={onRemove}
            onRetry={onRetry}
          />
        ))}
      </Row>
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
};

export default PhotoGrid;
