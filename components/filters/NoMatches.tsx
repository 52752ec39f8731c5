import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useFilteredListings } from '@/hooks/useFilteredListings';
import { useFilterLabel } from '@/hooks/useFilterLabel';
import type { FilterControls } from '@/hooks/useFilters';

interface NoMatchesProps {
  controls: FilterControls;
}

/** Offers to clear the last filter, and says how many places that brings back. */
export function NoMatches({ controls }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  const filter = useFilterLabel(controls.selections.slice(-1));
  const earlierFilters = useMemo(() => controls.filters.slice(0, -1), [controls.filters]);
  const count = useFilteredListings(earlierFilters).length;

  if (filter === undefined) {
    return (
      <EmptyState icon={SearchX} title={t('results.noMatchTitle')} body={t('results.empty')} />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('results.noMatchTitle')}
      body={
        count > 0
          ? t('results.withoutFilter', { filter, count })
          : t('results.withoutFilterNone', { filter })
      }
      action={{ label: t('results.clearLast'), onPress: controls.clearLast }}
    />
  );
}
