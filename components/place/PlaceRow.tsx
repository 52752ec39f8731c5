import { memo, type ReactElement, type ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/design-tokens';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { usePlaceSummary } from '@/hooks/usePlaceSummary';
import { openPlace } from '@/services/navigation';
import { bindNumbersToUnits, joinDetails } from '@/utils/localized-text';

import { areListingPropsEqual, type ListingProps } from './listing-props';
import { PlacePhoto } from './PlacePhoto';
import { PriceLevel } from './PriceLevel';
import { SaveButton } from './SaveButton';
import { StatusBadge } from './StatusBadge';

interface PlaceRowProps
  extends ListingProps, Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  /** Replaces the district and the distance, where the screen already says where the place is. */
  note?: string;
  hasSaveButton?: boolean;
  footer?: ReactNode;
}

function PlaceRowContent({
  listing,
  chosenMoment,
  note,
  hasSaveButton,
  footer,
  ...accessibilityProps
}: PlaceRowProps): ReactElement {
  const { place } = listing;
  const isDistanceInDetails = useIsTextLarge() || hasSaveButton;
  const { branch, name, details, distance, status, accessibilityLabel } = usePlaceSummary(
    listing,
    chosenMoment,
    note,
  );

  return (
    <Card style={styles.card}>
      <Touchable
        testID="place-link"
        aria-label={accessibilityLabel}
        {...accessibilityProps}
        style={styles.link}
        onPress={() => openPlace(place, branch)}
      >
        <PlacePhoto url={place.photos[0]} kind={place.kind} iconSize={30} style={styles.photo} />
        <View style={styles.text}>
          <Row style={hasSaveButton && styles.besideHeart}>
            <AppText variant="subheading" style={styles.name}>
              {name}
            </AppText>
            {distance && !isDistanceInDetails && (
              <AppText variant="caption" isSecondary>
                {distance}
              </AppText>
            )}
          </Row>
          <AppText variant="caption" isSecondary>
            {bindNumbersToUnits(joinDetails([details, isDistanceInDetails && distance]))}
          </AppText>
          <Row wraps style={styles.badges}>
            <StatusBadge status={status} />
            <PriceLevel level={place.priceLevel} />
          </Row>
        </View>
      </Touchable>
      {hasSaveButton && <SaveButton place={place} variant="plain" style={styles.heart} />}
      {footer}
    </Card>
  );
}

export const PlaceRow = memo<PlaceRowProps>(PlaceRowContent, areListingPropsEqual);

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 10, padding: 10 },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  photo: { width: 84, height: 84, borderRadius: RADII.thumbnail },
  text: { flex: 1, paddingEnd: SPACING.xs },
  name: { flex: 1 },
  heart: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
  besideHeart: { paddingEnd: SPACING.xxl },
  badges: { rowGap: 0, marginTop: SPACING.xs },
});
