import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import type { MatchPhoto } from '../../hooks/logbook/mergePhotos';
import { usePhotoUrl } from '../../hooks/logbook/usePhotoUrl';
import { ZoomableView } from './ZoomableView';

interface PhotoPagerProps {
  photos: readonly MatchPhoto[];
  index: number;
  width: number;
  height: number;
  onIndexChange(index: number): void;
}

export function PhotoPager({ photos, index, width, height, onIndexChange }: PhotoPagerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  // Previous and Next also work while zoomed, and the page that they leave zooms out.
  if (zoomedId !== null && zoomedId !== photos[index]?.id) setZoomedId(null);
  const scrollToIndex = () => scrollRef.current?.scrollTo({ x: index * width, animated: false });
  useEffect(scrollToIndex, [index, width]);

  function selectSettledPage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const page = Math.round(nativeEvent.contentOffset.x / width);
    if (Math.abs(nativeEvent.contentOffset.x - page * width) < 1) onIndexChange(page);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={zoomedId === null}
      scrollEventThrottle={16}
      onScroll={selectSettledPage}
      onContentSizeChange={scrollToIndex}
    >
      {photos.map((photo, photoIndex) => (
        <View key={photo.id} style={{ width, height }}>
          {Math.abs(photoIndex - index) <= 1 && (
            <ZoomableView
              width={width}
              height={height}
              isZoomed={zoomedId === photo.id}
              onZoomChange={(isZoomed) => setZoomedId(isZoomed ? photo.id : null)}
            >
              <FullPhoto photo={photo} />
            </ZoomableView>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

/** Shows the thumbnail until the full image has loaded. */
function FullPhoto({ photo }: { photo: MatchPhoto }) {
  const uri = usePhotoUrl(photo.storageKey).data ?? photo.thumbnailUri;
  return (
    uri && (
      <Image
        source={{ uri }}
        accessibilityLabel=""
        contentFit="contain"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
