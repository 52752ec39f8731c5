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
import { SPACING } from '@/constants/design-tokens';
import type { Branch } from '@/types/catalog';
import type { Listing } from '@/utils/catalog-index';
import { getAvailableActions, getBookingAction, type PlaceAction } from '@/utils/place-actions';

/** Fewer actions would leave a row of tiles half empty, so they become wide buttons. */
const MIN_TILE_COUNT = 3;
const TILE_WIDTH = 60;

interface ActionRowProps {
  listing: Listing;
  selectedBranch: Branch;
}

export function ActionRow({ listing, selectedBranch }: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const actions = getAvailableActions(listing);
  const bookingAction = getBookingAction(listing);

  function renderAction(action: PlaceAction, onPress: () => void): ReactElement {
    const label = t(`actions.${action}`);
    const icon = ACTION_ICONS[action];

    if (actions.length < MIN_TILE_COUNT) {
      const variant = action === (bookingAction ?? 'directions') ? 'primary' : 'tonal';
      return (
        <Button
          key={action}
          {...{ label, icon, variant, onPress }}
          isCompact
          style={styles.button}
        />
      );
    }
    return (
      <Touchable
        key={action}
        style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}
        onPress={onPress}
      >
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
        <Row wraps style={actions.length >= MIN_TILE_COUNT && styles.tiles}>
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
});
