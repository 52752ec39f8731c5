import type { ReactElement } from 'react';

import { FilteredMap } from '@/components/map/FilteredMap';

export default function MapTab(): ReactElement {
  return <FilteredMap isPushed={false} />;
}
