import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSavedCoverPrefetch } from '@/hooks/useSavedCoverPrefetch';
import { useDialogStore } from '@/stores/dialog-store';
import { registerNavigator } from '@/stores/navigator-store';
import { useSheetStore } from '@/stores/sheet-store';

const stack = <Stack screenOptions={{ headerShown: false }} />;

export function RootStack(): ReactElement {
  const isCoveredBySheet = useSheetStore(({ openSheetIds }) => openSheetIds.length > 0);
  const isCoveredByDialog = useDialogStore(({ isVisible }) => isVisible);
  useSavedCoverPrefetch();
  useEffect(() => registerNavigator(), []);

  return (
    // Without collapsable, a change of aria-hidden would re-parent the native screens.
    <View
      aria-hidden={isCoveredBySheet || isCoveredByDialog}
      collapsable={false}
      style={styles.container}
    >
      {stack}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
