import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocalization } from '@/hooks/useLocalization';
import { openResults } from '@/services/navigation';
import { finishSearch, submitSearch } from '@/services/search-actions';
import { formatQuery } from '@/utils/format-filter';
import { getSuggestions } from '@/utils/search';

import { PlaceSuggestion } from './PlaceSuggestion';
import { TagSuggestion } from './TagSuggestion';

interface SuggestionListProps {
  query: string;
}

export const SuggestionList = memo(function SuggestionList({
  query,
}: SuggestionListProps): ReactElement {
  const { getSearchIndex } = useCatalog();
  const localization = useLocalization();
  const { t } = localization;
  const suggestions = useMemo(
    () => getSuggestions(getSearchIndex(), query),
    [getSearchIndex, query],
  );
  const quotedQuery = formatQuery(query, localization);

  if (suggestions.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('search.noMatchTitle', { query: quotedQuery })}
        body={t('search.noMatchBody')}
        action={{ label: t('search.browseAll'), onPress: () => openResults([]) }}
      />
    );
  }

  const handleOpen = (): void => finishSearch(query);
  return (
    <ScreenScrollView>
      {suggestions.map(({ type, id, dish }) =>
        type === 'place' ? (
          <PlaceSuggestion key={`${type}:${id}`} placeId={id} dish={dish} onOpen={handleOpen} />
        ) : (
          <TagSuggestion
            key={`${type}:${id}`}
            type={type}
            id={id}
            query={query}
            onOpen={handleOpen}
          />
        ),
      )}
      <Button
        label={t('search.seeAllResults', { query: quotedQuery })}
        icon={Search}
        variant="tonal"
        isCompact
        onPress={() => submitSearch(query)}
      />
    </ScreenScrollView>
  );
});
