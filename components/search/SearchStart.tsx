import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement, useMemo } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { getFeedIcon } from '@/constants/icons';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocalization } from '@/hooks/useLocalization';
import { openResults } from '@/services/navigation';
import { reportStorageFailure } from '@/services/storage-failure';
import { clearRecentQueries, useRecentStore } from '@/stores/recent-store';
import type { Tag } from '@/types/catalog';
import { createFilterCounter, type OptionCounts, sortByCount } from '@/utils/filter-counts';
import { NO_FILTERS, UNUSED_TIMESTAMP } from '@/utils/filter-list';
import { isolateText } from '@/utils/localized-text';

const MAX_STARTER_COUNT = 10;

function getMostCommon(tags: Tag[], counts: OptionCounts): Tag[] {
  return sortByCount(tags, counts)
    .filter(({ id }) => counts.has(id))
    .slice(0, MAX_STARTER_COUNT);
}

interface StarterSectionProps {
  title: string;
  type: 'cuisine' | 'district';
  tags: Tag[];
}

function StarterSection({ title, type, tags }: StarterSectionProps): ReactElement | null {
  const { getName } = useLocalization();
  if (tags.length === 0) return null;
  return (
    <Section title={title}>
      <Row wraps>
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            label={getName(tag)}
            icon={type === 'district' ? MapPin : tag.icon ? getFeedIcon(tag.icon) : undefined}
            variant={type === 'cuisine' ? 'tonal' : 'outlined'}
            onPress={() => openResults([{ key: type, value: tag.id }])}
          />
        ))}
      </Row>
    </Section>
  );
}

interface SearchStartProps {
  onChooseQuery: (text: string) => void;
}

/** What Search shows before typing. */
export const SearchStart = memo(function SearchStart({
  onChooseQuery,
}: SearchStartProps): ReactElement {
  const catalogIndex = useCatalog();
  const { t, language } = useLocalization();
  const queries = useRecentStore(({ data }) => data.queries);

  const { cuisines, districts } = useMemo(() => {
    const counter = createFilterCounter(catalogIndex, NO_FILTERS, UNUSED_TIMESTAMP);
    return {
      cuisines: getMostCommon(catalogIndex.catalog.cuisines, counter.countOptions('cuisine')),
      districts: getMostCommon(catalogIndex.catalog.districts, counter.countAreas().district),
    };
  }, [catalogIndex]);

  const clearButton = (
    <TextButton
      label={t('common.clear')}
      aria-label={t('search.clearRecent')}
      onPress={() => reportStorageFailure(clearRecentQueries())}
    />
  );

  return (
    <ScreenScrollView>
      {queries.length > 0 && (
        <Section title={t('search.recent')} action={clearButton}>
          <Row wraps>
            {queries.map(({ text }) => (
              <Chip
                key={text}
                label={isolateText(text, language)}
                icon={History}
                onPress={() => onChooseQuery(text)}
              />
            ))}
          </Row>
        </Section>
      )}
      <StarterSection title={t('search.cuisines')} type="cuisine" tags={cuisines} />
      <StarterSection title={t('search.areas')} type="district" tags={districts} />
    </ScreenScrollView>
  );
});
