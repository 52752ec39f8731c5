import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { RoundButton, type RoundButtonVariant } from '@/components/ui/RoundButton';
import { OVERLAY_COLORS } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLocalization } from '@/hooks/useLocalization';
import { useSavedActions } from '@/hooks/useSavedActions';
import { useSavedStore } from '@/stores/saved-store';
import type { Place } from '@/types/catalog';

interface SaveButtonProps {
  place: Place;
  variant: RoundButtonVariant;
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({ place, variant, style }: SaveButtonProps): ReactElement {
  const { t, getName } = useLocalization();
  const { colors } = useAppTheme();
  const { savePlace, removePlace } = useSavedActions();
  const isSaved = useSavedStore(({ data }) =>
    data.places.some(({ placeId }) => placeId === place.id),
  );
  const heartColor = variant === 'onPhoto' ? OVERLAY_COLORS.heart : colors.heart;

  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    if (isSaved) return removePlace(place);
    scale.set(withSequence(withTiming(1.25, { duration: 110 }), withSpring(1)));
    savePlace(place);
  }

  return (
    <Animated.View style={[style, scaleStyle]}>
      <RoundButton
        label={t(isSaved ? 'saved.unsave' : 'saved.save', { name: getName(place) })}
        aria-selected={isSaved}
        icon={Heart}
        variant={variant}
        fillColor={isSaved ? heartColor : undefined}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
