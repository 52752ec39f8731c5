import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/design-tokens';
import { getFeedIcon, KIND_ICONS } from '@/constants/icons';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useCatalog } from '@/hooks/useCatalog';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useLocalization } from '@/hooks/useLocalization';
import { openResults } from '@/services/navigation';
import { getHomeCategories } from '@/utils/home-sections';

export function CategoryTiles(): ReactElement {
  const catalogIndex = useCatalog();
  const { getName } = useLocalization();
  const tints = Object.values(useAppTheme().tints);
  const isTextLarge = useIsTextLarge();
  const categories = useMemo(() => getHomeCategories(catalogIndex), [catalogIndex]);

  // Three columns would leave the last of four tiles alone in its row.
  const hasTwoColumns = categories.length === 4 || isTextLarge;
  const flexBasis = hasTwoColumns ? '45%' : '30%';

  return (
    <Row wraps style={styles.grid}>
      {categories.map(({ category, kind }, index) => {
        const tint = tints[index % tints.length];
        return (
          <Touchable
            key={category.id}
            style={[styles.tile, { flexBasis, backgroundColor: tint?.fill }]}
            onPress={() => openResults([{ key: 'category', value: category.id }])}
          >
            <Icon
              source={getFeedIcon(category.icon, KIND_ICONS[kind])}
              size={26}
              color={tint?.icon}
            />
            <AppText variant="label" isCentered>
              {getName(category)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: 10,
    borderRadius: RADII.button,
  },
});
