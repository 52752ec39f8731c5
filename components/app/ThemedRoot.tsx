import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { i18n } from '@/services/i18n';

interface ThemedRootProps {
  children: ReactNode;
}

/** Provides the theme, the translations and gestures: all that the crash screen needs too. */
export function ThemedRoot({ children }: ThemedRootProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { background } = theme.colors;

  const navigationTheme = useMemo(() => {
    const baseTheme = theme.dark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [theme.dark, background]);

  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: background }]}>
      <StatusBar style="auto" />
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={theme}>
          <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        </PaperProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
