import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { BackButton } from '@/components/ui/BackButton';
import { Row } from '@/components/ui/Row';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useChosenMoment } from '@/hooks/useChosenMoment';
import { useServices } from '@/hooks/useServices';
import { useLocationStore } from '@/stores/location-store';
import type { Coordinates } from '@/types/catalog';
import type { Filter } from '@/types/filters';
import type { MapMarker } from '@/types/map';
import { NO_FILTERS } from '@/utils/filter-list';

import { LocateButton } from './LocateButton';
import { MallSheet } from './MallSheet';
import { MapUnavailable } from './MapUnavailable';
import { MarkerListSheet } from './MarkerListSheet';
import { MarkerPreview } from './MarkerPreview';

const CONTROLS_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

interface MapScreenProps {
  markers: MapMarker[];
  /** The camera fits these at first, and again when the array changes. */
  fittedPoints: Coordinates[];
  /** The filters that produced `markers`. */
  filters?: Filter[];
  /** Pushed over another screen, rather than shown as a tab. */
  isPushed: boolean;
  initialMarker?: MapMarker;
  controls?: ReactNode;
  message?: ReactNode;
}

/** A map with what a tap on it opens: a preview card, the Mall sheet or a list. */
export function MapScreen({
  markers,
  fittedPoints,
  filters = NO_FILTERS,
  isPushed,
  initialMarker,
  controls,
  message,
}: MapScreenProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { dark } = useAppTheme();
  const isFocused = useIsFocused();
  const safeArea = useSafeAreaInsets();
  const position = useLocationStore((state) => state.position);
  const chosenMoment = useChosenMoment(filters);

  const [selectedId, setSelectedId] = useState(initialMarker?.id);
  const [listedMarkers, setListedMarkers] = useState<MapMarker[]>();
  const selectedMarker = markers.find(({ id }) => id === selectedId);
  const selectedPin = selectedMarker?.kind === 'mall' ? undefined : selectedMarker;
  const selectMarker = useCallback(({ id }: MapMarker) => setSelectedId(id), []);
  const clearSelection = useCallback(() => setSelectedId(undefined), []);

  // The locate button overrides the camera until `fittedPoints` changes.
  const [cameraOverride, setCameraOverride] = useState<{
    overriddenPoints: Coordinates[];
    targets: Coordinates[];
  }>();
  const cameraTargets =
    cameraOverride?.overriddenPoints === fittedPoints ? cameraOverride.targets : fittedPoints;

  const getClusterLabel = useCallback(
    (count: number) => t('map.cluster', { places: t('common.placeCount', { count }) }),
    [t],
  );

  const mallSheet = selectedMarker?.kind === 'mall' && (
    <MallSheet mallId={selectedMarker.placeId} filters={filters} onClose={clearSelection} />
  );

  if (!MapView) {
    return (
      <>
        <MapUnavailable hasBackButton={isPushed} />
        {mallSheet}
      </>
    );
  }

  const bottomInset = isPushed ? safeArea.bottom : 0;
  return (
    <View style={styles.screen}>
      <MapView
        markers={markers}
        selectedMarker={selectedPin ?? null}
        cameraTargets={cameraTargets}
        userPosition={position}
        insets={{ top: safeArea.top + CONTROLS_HEIGHT, bottom: bottomInset }}
        isDark={dark}
        isVisible={isFocused}
        getClusterLabel={getClusterLabel}
        onMarkerPress={selectMarker}
        onCoincidentMarkersPress={setListedMarkers}
        onMapPress={clearSelection}
      />
      <View style={[styles.overlay, { top: safeArea.top }]}>
        <Row style={styles.controls}>
          {isPushed && <BackButton />}
          {controls}
        </Row>
        <OfflineBanner />
        {message}
      </View>
      <View style={[styles.overlay, styles.bottomOverlay, { bottom: bottomInset }]}>
        <LocateButton
          onLocate={(target) =>
            setCameraOverride({ overriddenPoints: fittedPoints, targets: [target] })
          }
        />
        {selectedPin && <MarkerPreview marker={selectedPin} chosenMoment={chosenMoment} />}
      </View>
      {listedMarkers && (
        <MarkerListSheet
          markers={listedMarkers}
          chosenMoment={chosenMoment}
          onOpenMall={selectMarker}
          onClose={() => setListedMarkers(undefined)}
        />
      )}
      {mallSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
  controls: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm, pointerEvents: 'box-none' },
  // The bottom padding keeps the map provider's logo and legal link visible.
  bottomOverlay: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.xxl },
});
