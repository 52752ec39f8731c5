import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Sheet } from '@/components/ui/Sheet';
import { SheetTitle } from '@/components/ui/SheetTitle';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/hooks/useServices';
import { setSortOrder, useFilterStore } from '@/stores/filter-store';
import { requestLocation, useLocationStore } from '@/stores/location-store';
import type { SortOrder } from '@/types/filters';

const SORT_ORDERS: SortOrder[] = ['recommended', 'nearest', 'name'];

interface SortButtonProps {
  /** The default order of a search is by relevance. */
  isSearch: boolean;
}

export function SortButton({ isSearch }: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasPosition = useLocationStore(({ position }) => position !== null);
  const isDenied = useLocationStore(({ status }) => status === 'denied');
  const sortOrder = useFilterStore((state) =>
    state.sortOrder === 'nearest' && !hasPosition ? 'recommended' : state.sortOrder,
  );

  function getLabel(order: SortOrder): string {
    return t(order === 'recommended' && isSearch ? 'sort.bestMatch' : `sort.${order}`);
  }

  function chooseOrder(order: SortOrder): void {
    setIsSheetOpen(false);
    setSortOrder(order);
    if (order === 'nearest' && !hasPosition) void requestLocation(location);
  }

  return (
    <>
      <TextButton
        label={getLabel(sortOrder)}
        aria-label={t('sort.button', { order: getLabel(sortOrder) })}
        icon={ArrowUpDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          header={<SheetTitle title={t('sort.title')} />}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            {SORT_ORDERS.map((order) => (
              <ListRow
                key={order}
                role="radio"
                aria-checked={order === sortOrder}
                title={getLabel(order)}
                description={
                  order === 'nearest' && !hasPosition ? t('sort.needsLocation') : undefined
                }
                disabled={order === 'nearest' && isDenied}
                trailing={<SelectionMark isSelected={order === sortOrder} />}
                onPress={() => chooseOrder(order)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
