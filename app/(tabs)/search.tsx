import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, type TextInput, View } from 'react-native';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { SearchStart } from '@/components/search/SearchStart';
import { SuggestionList } from '@/components/search/SuggestionList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import { useCatalog } from '@/hooks/useCatalog';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { submitSearch } from '@/services/search-actions';
import { MAX_QUERY_LENGTH } from '@/utils/search';

const DEBOUNCE_MS = 150;
/** Android opens the keyboard only once the tab is attached, which follows the focus event. */
const FOCUS_DELAY_MS = 100;

export default function SearchTab(): ReactElement {
  const { t } = useTranslation();
  const { getSearchIndex } = useCatalog();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const fieldRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS);

  // Builds the index after this screen is drawn, and before the first keystroke.
  useEffect(() => {
    const timer = setTimeout(getSearchIndex, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [getSearchIndex]);

  useFocusEffect(
    useCallback(() => {
      if (!focus) return;
      const timer = setTimeout(() => {
        fieldRef.current?.focus();
        router.setParams({ focus: undefined });
      }, FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }, [focus]),
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen>
        <ScreenHeader title={t('search.title')} />
        <View style={styles.field}>
          <SearchField
            ref={fieldRef}
            value={text}
            placeholder={t('search.placeholder')}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={setText}
            onSubmitEditing={() => submitSearch(text.trim())}
          />
        </View>
        <OfflineBanner />
        {text && query ? <SuggestionList query={query} /> : <SearchStart onChooseQuery={setText} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  field: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
