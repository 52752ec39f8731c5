import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/app-services';

// CatalogGate hides it, once the first screen can be drawn.
void preventAutoHideAsync();

const routes = require.context('../app');

interface AppRootProps {
  services: AppServices;
}

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
