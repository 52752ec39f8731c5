import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetTitle } from '@/components/ui/SheetTitle';
import { useCatalog } from '@/hooks/useCatalog';
import type { Filter } from '@/types/filters';
import type { FilterCounter } from '@/utils/filter-counts';

import { AreaMatches } from './AreaMatches';
import type { AreaChoice } from './AreaRow';
import { GovernorateCard } from './GovernorateCard';
import { MyLocationRow } from './MyLocationRow';

interface AreaFieldProps {
  onChangeText: (text: string) => void;
}

/** Holds its own text: a sheet gets new props a render late, which would drop keystrokes. */
function AreaField({ onChangeText }: AreaFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <SearchField
      isInSheet
      value={text}
      placeholder={t('area.find')}
      onChangeText={(newText) => {
        setText(newText);
        onChangeText(newText);
      }}
    />
  );
}

interface AreaSheetProps {
  counter: FilterCounter;
  /** Makes the rows checkboxes. */
  selectedAreas?: Filter[];
  action?: ReactNode;
  footer?: ReactNode;
  onPressArea: (area: Filter) => void;
  onClose: () => void;
}

/** Browses by governorate and district. */
export function AreaSheet({
  counter,
  selectedAreas,
  action,
  footer,
  onPressArea,
  onClose,
}: AreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useCatalog();
  const [text, setText] = useState('');
  const counts = useMemo(() => counter.countAreas(), [counter]);
  const choice: AreaChoice = { counts, selectedAreas, onPressArea };

  const header = (
    <>
      <SheetTitle title={t('area.title')} action={action} />
      <AreaField onChangeText={setText} />
    </>
  );

  return (
    <Sheet height="100%" header={header} footer={footer} onClose={onClose}>
      {text.trim() ? (
        <AreaMatches text={text} choice={choice} />
      ) : (
        <>
          <Card>
            <MyLocationRow choice={choice} />
          </Card>
          {catalog.governorates.map((governorate) => (
            <GovernorateCard key={governorate.id} governorate={governorate} choice={choice} />
          ))}
        </>
      )}
    </Sheet>
  );
}
