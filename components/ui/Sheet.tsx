import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useId } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { registerOpenSheet, useSheetStore } from '@/stores/sheet-store';

import { Backdrop, Handle, NightBackground, PlainBackground } from './SheetParts';

const TOP_MARGIN = 40;
const DRAG_SLOP: [number, number] = [-10, 10];

interface SheetProps {
  header: ReactNode;
  footer?: ReactNode;
  /** A fixed height, such as "100%", pins the header and footer. Otherwise it fits its content. */
  height?: `${number}%`;
  isNight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function OpenSheet({
  header,
  footer,
  height,
  isNight,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const topInset = insets.top + TOP_MARGIN;
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, SPACING.lg) };

  const sheetId = useId();
  const isCovered = useSheetStore(({ openSheetIds }) =>
    openSheetIds.slice(0, -1).includes(sheetId),
  );
  useEffect(() => registerOpenSheet(sheetId), [sheetId]);

  const close = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      aria-hidden={isCovered}
      exiting={FadeOut.duration(150)}
      onAccessibilityEscape={onClose}
      style={styles.container}
    >
      <BottomSheet
        // An accessible sheet would hide its children from VoiceOver.
        accessible={false}
        topInset={topInset}
        snapPoints={height && [height]}
        enableDynamicSizing={!height}
        maxDynamicContentSize={windowSize.height - topInset}
        enablePanDownToClose
        // Leaves sideways drags to any horizontal scroller inside.
        activeOffsetY={DRAG_SLOP}
        failOffsetX={DRAG_SLOP}
        keyboardBehavior="extend"
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundComponent={isNight ? NightBackground : PlainBackground}
        handleComponent={Handle}
      >
        {height && <View style={styles.pinnedHeader}>{header}</View>}
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[styles.content, !(height && footer) && bottomPadding]}
        >
          {!height && header}
          {children}
          {!height && footer}
        </BottomSheetScrollView>
        {height && footer && (
          <View style={[styles.pinnedFooter, bottomPadding, { borderColor: colors.outline }]}>
            {footer}
          </View>
        )}
      </BottomSheet>
    </Animated.View>
  );
}

/** A bottom sheet, open while it is mounted and its screen is focused. It covers the tab bar. */
export function Sheet(props: SheetProps): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  pinnedHeader: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  content: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: GUTTER,
  },
  pinnedFooter: { paddingHorizontal: GUTTER, paddingTop: SPACING.md, borderTopWidth: 1 },
});
