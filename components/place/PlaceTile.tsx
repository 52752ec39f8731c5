import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/design-tokens';
import { useLocalization } from '@/hooks/useLocalization';
import { openPlace } from '@/services/navigation';
import type { Place } from '@/types/catalog';

import { PlacePhoto } from './PlacePhoto';

export const PLACE_TILE_WIDTH = 104;

interface PlaceTileProps {
  place: Place;
}

/** A small photo and a name. */
export const PlaceTile = memo(function PlaceTile({ place }: PlaceTileProps): ReactElement {
  const { getName } = useLocalization();
  return (
    <Touchable style={styles.tile} onPress={() => openPlace(place)}>
      <PlacePhoto url={place.photos[0]} kind={place.kind} iconSize={30} style={styles.photo} />
      <AppText variant="smallLabel" numberOfLines={2}>
        {getName(place)}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: SPACING.xs },
  photo: { aspectRatio: 1.2, borderRadius: RADII.button },
});
