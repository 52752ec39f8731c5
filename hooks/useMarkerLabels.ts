import { useMemo } from 'react';

import { createMarkerLabels, type MarkerLabels } from '@/utils/marker-labels';

import { useCatalog } from './useCatalog';
import { useLocalization } from './useLocalization';

export function useMarkerLabels(): MarkerLabels {
  const catalogIndex = useCatalog();
  const { t, language } = useLocalization();
  return useMemo(() => createMarkerLabels(catalogIndex, t, language), [catalogIndex, t, language]);
}
