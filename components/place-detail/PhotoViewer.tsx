import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlacePhoto } from '@/components/place/PlacePhoto';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { GUTTER, OVERLAY_COLORS, SPACING } from '@/constants/design-tokens';
import type { Place } from '@/types/catalog';

import { PhotoCounter } from './PhotoCounter';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  place: Place;
  initialIndex: number;
  onClose: () => void;
}

/** The photos of a place, uncropped, on the whole screen. */
export function PhotoViewer({ place, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={styles.viewer}>
        <PhotoPager
          urls={place.photos}
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          renderPhoto={(url) => (
            <PlacePhoto
              url={url}
              kind={place.kind}
              iconSize={64}
              contentFit="contain"
              style={styles.photo}
            />
          )}
        />
        <Row style={[styles.controls, { top: insets.top + SPACING.sm }]}>
          <RoundButton label={t('common.close')} icon={X} variant="onPhoto" onPress={onClose} />
          <PhotoCounter index={index} photoCount={place.photos.length} />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: OVERLAY_COLORS.backdrop },
  photo: { flex: 1 },
  controls: { position: 'absolute', start: GUTTER, end: GUTTER, justifyContent: 'space-between' },
});
