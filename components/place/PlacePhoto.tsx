import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { KIND_TINTS, RADII } from '@/constants/design-tokens';
import { KIND_ICONS } from '@/constants/icons';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { PlaceKind } from '@/types/catalog';

const FADE_IN_MS = 200;

interface PlacePhotoProps {
  url: string | undefined;
  kind: PlaceKind;
  iconSize: number;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** A photo that fades in. A missing or failed one is a tinted tile with the kind's icon. */
export function PlacePhoto({
  url,
  kind,
  iconSize,
  contentFit = 'cover',
  style,
}: PlacePhotoProps): ReactElement {
  const { colors, tints } = useAppTheme();
  const tint = tints[KIND_TINTS[kind]];
  // Lists recycle this component, so the failure is remembered by URL.
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasPhoto = url !== undefined && url !== failedUrl;
  const isTinted = !hasPhoto || contentFit === 'cover';

  return (
    <View style={[styles.frame, isTinted && { backgroundColor: tint.fill }, style]}>
      {hasPhoto ? (
        <Image
          source={url}
          recyclingKey={url}
          contentFit={contentFit}
          transition={FADE_IN_MS}
          cachePolicy="memory-disk"
          accessibilityIgnoresInvertColors
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <View style={[styles.arch, { width: iconSize * 1.9, backgroundColor: colors.surface }]} />
          <Icon source={KIND_ICONS[kind]} size={iconSize} strokeWidth={1.6} color={tint.icon} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arch: {
    position: 'absolute',
    top: '18%',
    bottom: 0,
    borderTopStartRadius: RADII.pill,
    borderTopEndRadius: RADII.pill,
    opacity: 0.55,
  },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
