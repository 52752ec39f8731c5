import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/design-tokens';
import { usePlaceSummary } from '@/hooks/usePlaceSummary';
import { openPlace } from '@/services/navigation';
import { bindNumbersToUnits } from '@/utils/localized-text';

import { areListingPropsEqual, type ListingProps } from './listing-props';
import { PlacePhoto } from './PlacePhoto';
import { PriceLevel } from './PriceLevel';
import { SaveButton } from './SaveButton';
import { StatusBadge } from './StatusBadge';

function PlaceCardContent({ listing, chosenMoment }: ListingProps): ReactElement {
  const { place } = listing;
  const { branch, name, details, distance, status, accessibilityLabel } = usePlaceSummary(
    listing,
    chosenMoment,
  );

  return (
    <View style={styles.fill}>
      <Touchable
        testID="place-link"
        aria-label={accessibilityLabel}
        style={styles.fill}
        onPress={() => openPlace(place, branch)}
      >
        <Card style={styles.fill}>
          <View>
            <PlacePhoto
              url={place.photos[0]}
              kind={place.kind}
              iconSize={44}
              style={styles.photo}
            />
            <Row style={styles.status}>
              <StatusBadge status={status} />
            </Row>
          </View>
          <View style={styles.text}>
            <Row>
              <AppText variant="subheading" style={styles.shrinkable}>
                {name}
              </AppText>
              <PriceLevel level={place.priceLevel} />
            </Row>
            <Row>
              <AppText variant="caption" isSecondary style={styles.shrinkable}>
                {bindNumbersToUnits(details)}
              </AppText>
              {distance && (
                <AppText variant="caption" isSecondary>
                  {distance}
                </AppText>
              )}
            </Row>
          </View>
        </Card>
      </Touchable>
      {/* A sibling, because screen readers cannot reach a button inside another. */}
      <SaveButton
        place={place}
        variant={place.photos.length > 0 ? 'onPhoto' : 'outlined'}
        style={styles.heart}
      />
    </View>
  );
}

export const PlaceCard = memo(PlaceCardContent, areListingPropsEqual);

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  photo: { aspectRatio: 1.95, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  status: { position: 'absolute', start: 10, end: 10, bottom: 10 },
  text: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: SPACING.md },
  shrinkable: { flex: 1 },
  heart: { position: 'absolute', top: 10, end: 10 },
});
