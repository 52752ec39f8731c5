import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocalization } from '@/hooks/useLocalization';
import { filterAreasByName } from '@/utils/districts';
import { sortByCount } from '@/utils/filter-counts';
import { formatNameWithAlias } from '@/utils/format-alias';

import { type AreaChoice, AreaRow } from './AreaRow';

const MAX_DISTRICT_MATCHES = 20;

interface AreaMatchesProps {
  text: string;
  choice: AreaChoice;
}

/** The districts and governorates whose name has `text` in it. */
export function AreaMatches({ text, choice }: AreaMatchesProps): ReactElement {
  const { catalog, governoratesById } = useCatalog();
  const localization = useLocalization();
  const { t, getName } = localization;
  const governorates = filterAreasByName(catalog.governorates, text);
  const districts = sortByCount(filterAreasByName(catalog.districts, text), choice.counts.district);

  if (districts.length === 0 && governorates.length === 0) {
    return (
      <AppText isSecondary isCentered>
        {t('area.noMatch')}
      </AppText>
    );
  }

  return (
    <ListCard>
      {districts.slice(0, MAX_DISTRICT_MATCHES).map((district) => {
        const governorate = governoratesById.get(district.governorateId);
        return (
          <AreaRow
            key={district.id}
            area={{ key: 'district', value: district.id }}
            title={formatNameWithAlias(district, text, localization)}
            description={governorate && t('area.governorate', { name: getName(governorate) })}
            choice={choice}
          />
        );
      })}
      {governorates.map((governorate) => (
        <AreaRow
          key={governorate.id}
          area={{ key: 'governorate', value: governorate.id }}
          title={t('area.allOf', { name: getName(governorate) })}
          choice={choice}
        />
      ))}
    </ListCard>
  );
}
