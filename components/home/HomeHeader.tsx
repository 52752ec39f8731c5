import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, OVERLAY_COLORS, RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { openResultsWithFilterSheet } from '@/services/navigation';
import { useClockStore } from '@/stores/clock-store';
import { getHeadlineKey } from '@/utils/home-sections';

import { AreaChip } from './AreaChip';
import { DuskPanel } from './DuskPanel';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const headlineKey = useClockStore(({ moment }) => getHeadlineKey(moment.minuteOfDay));

  return (
    <DuskPanel>
      <Row style={styles.topRow}>
        <AreaChip />
        <RoundButton
          label={t('settings.title')}
          icon={Settings}
          variant="onGradient"
          onPress={() => router.navigate('/settings')}
        />
      </Row>
      <AppText
        variant="display"
        role="heading"
        color={OVERLAY_COLORS.text}
        maxFontSizeMultiplier={1.4}
      >
        {t(`home.headline.${headlineKey}`)}
      </AppText>
      <Row style={[styles.pill, { backgroundColor: colors.surface }]}>
        <Touchable
          style={styles.searchButton}
          onPress={() => router.navigate({ pathname: '/search', params: { focus: 'true' } })}
        >
          <Icon source={Search} color={colors.onSurfaceVariant} />
          <AppText isSecondary style={styles.placeholder}>
            {t('search.placeholder')}
          </AppText>
        </Touchable>
        <RoundButton
          label={t('filters.title')}
          icon={SlidersHorizontal}
          variant="tonal"
          onPress={openResultsWithFilterSheet}
        />
      </Row>
    </DuskPanel>
  );
}

const styles = StyleSheet.create({
  topRow: { justifyContent: 'space-between' },
  pill: { padding: SPACING.xs, borderRadius: RADII.sheet },
  searchButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
  },
  placeholder: { flex: 1 },
});
