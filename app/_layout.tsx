import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { CatalogGate } from '@/components/app/CatalogGate';
import { DialogHost } from '@/components/app/DialogHost';
import { MessageHost } from '@/components/app/MessageHost';
import { RootStack } from '@/components/app/RootStack';
import { ThemedRoot } from '@/components/app/ThemedRoot';
import { useAppStartup } from '@/hooks/useAppStartup';
import { createQueryClient } from '@/services/query-client';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

// Puts the tabs beneath a link that launches the app, so that Back goes Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const isReady = useAppStartup();
  if (!isReady) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <ThemedRoot>
        <CatalogGate>
          <RootStack />
        </CatalogGate>
        <MessageHost />
        <DialogHost />
      </ThemedRoot>
    </QueryClientProvider>
  );
}
