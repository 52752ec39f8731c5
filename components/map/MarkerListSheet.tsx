import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SheetTitle } from '@/components/ui/SheetTitle';
import { KIND_ICONS } from '@/constants/icons';
import type { MapMarker } from '@/types/map';
import type { Moment } from '@/utils/hours';

import { MarkerPreview } from './MarkerPreview';

interface MarkerListSheetProps {
  markers: MapMarker[];
  chosenMoment: Moment | undefined;
  onOpenMall: (marker: MapMarker) => void;
  onClose: () => void;
}

/** Lists the markers that share one coordinate. */
export function MarkerListSheet({
  markers,
  chosenMoment,
  onOpenMall,
  onClose,
}: MarkerListSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet header={<SheetTitle title={t('map.sameSpot')} />} onClose={onClose}>
      {markers.map((marker) =>
        marker.kind === 'mall' ? (
          <Card key={marker.id}>
            <ListRow
              title={marker.label}
              icon={KIND_ICONS.mall}
              onPress={() => onOpenMall(marker)}
            />
          </Card>
        ) : (
          <MarkerPreview key={marker.id} marker={marker} chosenMoment={chosenMoment} />
        ),
      )}
    </Sheet>
  );
}
