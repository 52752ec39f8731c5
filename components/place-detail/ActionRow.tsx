import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PlaceActionHandler } from '@/components/place/PlaceActionHandler';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { ACTION_ICONS } from '@/constants/action-icons';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import type { Branch } from '@/types/catalog';
import type { Listing } from '@/utils/catalog-index';
import { getAvailableActions, getBookingAction, type PlaceAction } from '@/utils/place-actions';

/** Fewer actions would leave a row of tiles half empty, so they become wide buttons. */
const MIN_TILE_COUNT = 3;
const TILE_WIDTH = 60;
/** The screen's gutters and the info card's padding, less the row's negative margins. */
const HORIZONTAL_MARGINS = 4 * GUTTER - 2 * SPACING.sm;

interface ActionRowProps {
  listing: Listing;
  selectedBranch: Branch;
}

export function ActionRow({ listing, selectedBranch }: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const actions = getAvailableActions(listing);
  const bookingAction = getBookingAction(listing);

  const tileWidth = TILE_WIDTH * fontScale;
  const hasTiles = actions.length >= MIN_TILE_COUNT;
  const fitsOneLine = actions.length * tileWidth <= width - HORIZONTAL_MARGINS;

  function renderAction(action: PlaceAction, onPress: () => void): ReactElement {
    const label = t(`actions.${action}`);
    const icon = ACTION_ICONS[action];

    // Where the tiles would wrap, booking takes the second line as a wide button.
    if (!hasTiles || (!fitsOneLine && action === bookingAction)) {
      const variant = action === (bookingAction ?? 'directions') ? 'primary' : 'tonal';
      return (
        <Button
          key={action}
          {...{ label, icon, variant, onPress }}
          isCompact
          style={hasTiles ? styles.fullWidthButton : styles.button}
        />
      );
    }
    return (
      <Touchable key={action} style={[styles.tile, { flexBasis: tileWidth }]} onPress={onPress}>
        <IconTile
          icon={icon}
          size={50}
          gradient={action === bookingAction ? 'button' : undefined}
        />
        <AppText variant="smallLabel" isCentered>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <PlaceActionHandler listing={listing} selectedBranch={selectedBranch}>
      {(runAction) => (
        <Row wraps style={hasTiles && styles.tiles}>
          {actions.map((action) => renderAction(action, () => runAction(action)))}
        </Row>
      )}
    </PlaceActionHandler>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'flex-start', columnGap: 0, marginHorizontal: -SPACING.sm },
  tile: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  button: { flexGrow: 1 },
  fullWidthButton: { flexGrow: 1, flexBasis: '80%', marginHorizontal: SPACING.sm },
});
