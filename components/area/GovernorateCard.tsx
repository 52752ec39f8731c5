import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocalization } from '@/hooks/useLocalization';
import type { Governorate } from '@/types/catalog';
import { sortByCount } from '@/utils/filter-counts';

import { type AreaChoice, AreaRow } from './AreaRow';

interface GovernorateCardProps {
  governorate: Governorate;
  choice: AreaChoice;
}

/** Expands to the governorate's districts, those with the most places first. */
export function GovernorateCard({ governorate, choice }: GovernorateCardProps): ReactElement {
  const { catalog } = useCatalog();
  const { t, getName } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);

  const name = getName(governorate);
  const districts = catalog.districts.filter(
    ({ governorateId }) => governorateId === governorate.id,
  );
  const selectedCount = (choice.selectedAreas ?? []).filter(({ key, value }) =>
    key === 'governorate' ? value === governorate.id : districts.some(({ id }) => id === value),
  ).length;

  return (
    <ListCard>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <AppText variant="subheading" style={styles.name}>
          {name}
        </AppText>
        {selectedCount > 0 ? (
          <Badge tone="primary" label={t('area.selectedCount', { total: selectedCount })} />
        ) : (
          <AppText variant="caption" isSecondary>
            {t('common.placeCount', { count: choice.counts.governorate.get(governorate.id) ?? 0 })}
          </AppText>
        )}
        <Icon source={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isExpanded && (
        <AreaRow
          area={{ key: 'governorate', value: governorate.id }}
          title={t('area.allOf', { name })}
          choice={choice}
        />
      )}
      {isExpanded &&
        sortByCount(districts, choice.counts.district).map((district) => (
          <AreaRow
            key={district.id}
            area={{ key: 'district', value: district.id }}
            title={getName(district)}
            choice={choice}
          />
        ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
  },
  name: { flex: 1 },
});
