import Check from 'lucide-react-native/icons/check';
import Cigarette from 'lucide-react-native/icons/cigarette';
import CigaretteOff from 'lucide-react-native/icons/cigarette-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/design-tokens';
import { getFeedIcon } from '@/constants/icons';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useCatalog } from '@/hooks/useCatalog';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useLocalization } from '@/hooks/useLocalization';
import type { Place } from '@/types/catalog';
import { findByIds } from '@/utils/catalog-index';

interface AmenitiesSectionProps {
  place: Place;
}

/** The amenities and the smoking policy. */
export function AmenitiesSection({ place }: AmenitiesSectionProps): ReactElement {
  const { amenitiesById } = useCatalog();
  const { t, getName } = useLocalization();
  const { colors } = useAppTheme();
  const width = useIsTextLarge() ? '100%' : '50%';

  const facts = [
    ...findByIds(amenitiesById, place.amenityIds).map((amenity) => ({
      label: getName(amenity),
      icon: getFeedIcon(amenity.icon, Check),
    })),
    {
      label: t(`smoking.${place.smoking}`),
      icon: place.smoking === 'none' ? CigaretteOff : Cigarette,
    },
  ];

  return (
    <Section title={t('place.goodToKnow')}>
      <Row wraps style={styles.grid}>
        {facts.map(({ label, icon }, index) => (
          <Row key={index} style={[styles.fact, { width }]}>
            <Icon source={icon} color={colors.primary} />
            <AppText style={styles.label}>{label}</AppText>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: 0 },
  fact: { paddingEnd: SPACING.sm },
  label: { flex: 1 },
});
