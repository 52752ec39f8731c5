import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSavedCoverPrefetch } from '@/hooks/useSavedCoverPrefetch';
import { useSheetStore } from '@/stores/sheet-store';

const stack = <Stack screenOptions={{ headerShown: false }} />;

export function RootStack(): ReactElement {
  const isCoveredBySheet = useSheetStore(({ openSheetCount }) => openSheetCount > 0);
  useSavedCoverPrefetch();

  return (
    // Without collapsable, a change of aria-hidden would re-parent the native screens.
    <View aria-hidden={isCoveredBySheet} collapsable={false} style={styles.container}>
      {stack}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
