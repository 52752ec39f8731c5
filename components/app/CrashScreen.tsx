import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { reportCrash } from '@/services/crash-reports';
import { i18n } from '@/services/i18n';

import { ThemedRoot } from './ThemedRoot';

/** Replaces the whole root layout, so it brings its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    hideSplashScreen();
    reportCrash(error);
  }, [error]);

  return (
    <ThemedRoot>
      <Screen>
        <EmptyState
          icon={CloudLightning}
          title={i18n.t('crash.title')}
          body={i18n.t('crash.body')}
          action={{ label: i18n.t('common.retry'), icon: RotateCw, onPress: retry }}
        />
      </Screen>
    </ThemedRoot>
  );
}
