import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveButton } from '@/components/place/SaveButton';
import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/BackButton';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLocalization } from '@/hooks/useLocalization';
import { useShare } from '@/hooks/useShare';
import type { Branch, Place } from '@/types/catalog';

export const PLACE_HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

const FADE = { transitionProperty: 'opacity', transitionDuration: 150 } as const;

interface PlaceHeaderProps {
  place: Place;
  branch: Branch;
  /** The gallery has scrolled out of view. */
  isSolid: boolean;
}

export function PlaceHeader({ place, branch, isSolid }: PlaceHeaderProps): ReactElement {
  const { t, getName } = useLocalization();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { sharePlace } = useShare();
  const isOverPhoto = !isSolid && place.photos.length > 0;
  const variant = isOverPhoto ? 'onPhoto' : 'outlined';

  return (
    <Row style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      {isOverPhoto && <LightStatusBar />}
      <Animated.View
        style={[
          styles.background,
          FADE,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          !isSolid && styles.hidden,
        ]}
      />
      <BackButton variant={variant} />
      <View style={styles.title}>
        {isSolid && (
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {getName(place)}
          </AppText>
        )}
      </View>
      <RoundButton
        label={t('place.share')}
        icon={Share}
        variant={variant}
        onPress={() => sharePlace(place, branch)}
      />
      <SaveButton place={place} variant={variant} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  background: { ...StyleSheet.absoluteFill, borderBottomWidth: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  title: { flex: 1, pointerEvents: 'none' },
});
