import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { PlacePhoto } from '@/components/place/PlacePhoto';
import { Gradient } from '@/components/ui/Gradient';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import type { Place } from '@/types/catalog';

import { PhotoCounter } from './PhotoCounter';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

/** How far the info card covers the gallery. */
export const GALLERY_OVERLAP = 40;

interface PhotoGalleryProps {
  place: Place;
  height: number;
}

export function PhotoGallery({ place, height }: PhotoGalleryProps): ReactElement {
  const { t } = useTranslation();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const { photos, kind } = place;

  if (photos.length === 0) {
    return <PlacePhoto url={undefined} kind={kind} iconSize={64} style={{ height }} />;
  }

  return (
    <View style={{ height }}>
      <PhotoPager
        urls={photos}
        initialIndex={0}
        onIndexChange={setVisibleIndex}
        renderPhoto={(url, index) => (
          <Pressable
            role="button"
            aria-label={t('place.photo', { number: index + 1, total: photos.length })}
            style={styles.fill}
            onPress={() => setViewerIndex(index)}
          >
            <PlacePhoto url={url} kind={kind} iconSize={64} style={styles.fill} />
          </Pressable>
        )}
      />
      <View style={styles.scrim}>
        <Gradient name="photoScrim" />
      </View>
      <PhotoCounter index={visibleIndex} photoCount={photos.length} style={styles.counter} />
      {viewerIndex !== undefined && (
        <PhotoViewer
          place={place}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Keeps the light status bar legible on a pale photo.
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, height: 110, pointerEvents: 'none' },
  counter: { position: 'absolute', end: GUTTER, bottom: GALLERY_OVERLAP + SPACING.md },
});
