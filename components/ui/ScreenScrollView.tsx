import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/constants/design-tokens';

interface ScreenScrollViewProps {
  children: ReactNode;
}

/** A screen's scrolling body. Its controls take the first tap while the keyboard is open. */
export function ScreenScrollView({ children }: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
});
