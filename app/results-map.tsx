import type { ReactElement } from 'react';

import { FilteredMap } from '@/components/map/FilteredMap';

export default function ResultsMapScreen(): ReactElement {
  return <FilteredMap isPushed />;
}
