import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PlaceRow } from '@/components/place/PlaceRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useSavedActions } from '@/hooks/useSavedActions';
import type { Listing } from '@/utils/catalog-index';

const REMOVE_THRESHOLD = 110;

interface SavedRowProps {
  listing: Listing;
}

/** A swipe towards the start of the line removes the place. */
export function SavedRow({ listing }: SavedRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { removePlace } = useSavedActions();
  const handleRemove = (): void => removePlace(listing.place);

  function renderRemovePanel(): ReactElement {
    return (
      <Row aria-hidden style={[styles.panel, { backgroundColor: colors.error }]}>
        <Icon source={Trash2} color={colors.onError} />
        <AppText variant="label" color={colors.onError}>
          {t('saved.remove')}
        </AppText>
      </Row>
    );
  }

  // The library's sides are physical, whatever the layout direction.
  const swipeProps = I18nManager.isRTL
    ? { renderLeftActions: renderRemovePanel, leftThreshold: REMOVE_THRESHOLD }
    : { renderRightActions: renderRemovePanel, rightThreshold: REMOVE_THRESHOLD };

  return (
    <ReanimatedSwipeable
      // The list recycles rows, and the next place must not inherit the open state.
      key={listing.place.id}
      testID={`saved-${listing.place.id}`}
      {...swipeProps}
      containerStyle={styles.container}
      onSwipeableOpen={handleRemove}
    >
      <PlaceRow
        listing={listing}
        accessibilityActions={[{ name: 'remove', label: t('saved.remove') }]}
        onAccessibilityAction={handleRemove}
      />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  panel: { flex: 1, justifyContent: 'flex-end', padding: SPACING.lg, borderRadius: RADII.card },
});
