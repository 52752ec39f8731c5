import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLocalization } from '@/hooks/useLocalization';
import type { Place } from '@/types/catalog';

interface DishesSectionProps {
  place: Place;
}

export function DishesSection({ place }: DishesSectionProps): ReactElement | null {
  const { t, getName } = useLocalization();
  const { colors } = useAppTheme();
  if (!place.dishes?.length) return null;

  return (
    <Section title={t('place.whatToOrder')}>
      <Row wraps>
        {place.dishes.map((dish, index) => (
          <View
            key={index}
            style={[styles.dish, { backgroundColor: colors.surface, borderColor: colors.outline }]}
          >
            <AppText variant="label">{getName(dish)}</AppText>
          </View>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  dish: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
});
