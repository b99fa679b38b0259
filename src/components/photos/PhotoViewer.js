import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';
import IconButton from '../common/IconButton';
import FullScreenModal from './FullScreenModal';
import PhotoPage from './PhotoPage';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

const PhotoViewer = ({ photos, initialIndex, onClose }) => {
  const { t } = useTranslation('photos');
  const { width } = useWindowDimensions();
  const listRef = useRef(null);
  const [height, setHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  const handleViewableItemsChanged = useCallback(({ viewableItems }) => {
    if (viewableItems.length > 0) {
      setCurrentIndex(viewableItems[0].index);
    }
  }, []);

  const showPhoto = index => {
    setCurrentIndex(index);
    listRef.current.scrollToIndex({ index, animated: false });
  };

  const footer = photos.length > 1 && (
    <>
      <IconButton
        icon="chevron-left"
        variant="header"
        label={t('viewer.previous')}
        disabled={currentIndex === 0}
        onPress={() => showPhoto(currentIndex - 1)}
      />
      <IconButton
        icon="chevron-right"
        variant="header"
        label={t('viewer.next')}
        disabled={currentIndex === photos.length - 1}
        onPress={() => showPhoto(currentIndex + 1)}
      />
    </>
  );

  return (
    <FullScreenModal
      title={t('position', { number: currentIndex + 1, total: photos.length })}
      footer={footer}
      onClose={onClose}
    >
      <FlatList
        // A rotation remounts the list at the current photo.
        key={width}
        ref={listRef}
        testID="photo-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={photo => photo.path ?? photo.key}
        initialScrollIndex={currentIndex}
        getItemLayout={(items, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        renderItem={({ item }) => (
          <PhotoPage photo={item} width={width} height={height} />
        )}
      />
    </FullScreenModal>
  );
};

export default PhotoViewer;
