import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useMemo } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { getFeedIcon, KIND_ICONS } from '@/constants/icons';
import { useCatalog } from '@/hooks/useCatalog';
import { useFilteredListings } from '@/hooks/useFilteredListings';
import { useLocalization } from '@/hooks/useLocalization';
import { openResults } from '@/services/navigation';
import type { Tag } from '@/types/catalog';
import { formatNameWithAlias } from '@/utils/format-alias';
import { joinDetails } from '@/utils/localized-text';
import type { SuggestionType } from '@/utils/search';

import { SuggestionRow, THUMBNAIL_SIZE } from './SuggestionRow';

const LOOKUP_NAMES = {
  district: 'districtsById',
  cuisine: 'cuisinesById',
  category: 'categoriesById',
  collection: 'collectionsById',
  amenity: 'amenitiesById',
} as const;

interface TagSuggestionProps {
  type: Exclude<SuggestionType, 'place'>;
  id: string;
  query: string;
  onOpen: () => void;
}

/** A suggestion that opens Results. */
export function TagSuggestion({
  type,
  id,
  query,
  onOpen,
}: TagSuggestionProps): ReactElement | null {
  const catalogIndex = useCatalog();
  const localization = useLocalization();
  const { t, getName } = localization;
  const filters = useMemo(() => [{ key: type, value: id }], [type, id]);
  const count = useFilteredListings(filters).length;
  const tag: Tag | undefined = catalogIndex[LOOKUP_NAMES[type]].get(id);
  if (!tag) return null;

  function formatType(): string | undefined {
    if (type !== 'district') return t(`search.types.${type}`);
    const governorateId = catalogIndex.districtsById.get(id)?.governorateId ?? '';
    const governorate = catalogIndex.governoratesById.get(governorateId);
    return governorate && t('search.areaIn', { name: getName(governorate) });
  }

  const icon = type === 'district' ? MapPin : getFeedIcon(tag.icon, KIND_ICONS.restaurant);
  return (
    <SuggestionRow
      thumbnail={<IconTile icon={icon} size={THUMBNAIL_SIZE} />}
      title={formatNameWithAlias(tag, query, localization)}
      description={joinDetails([formatType(), t('common.placeCount', { count })])}
      onPress={() => {
        onOpen();
        openResults(filters);
      }}
    />
  );
}
