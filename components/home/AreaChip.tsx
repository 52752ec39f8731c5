import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useEffect, useState } from 'react';

import { BrowseAreasSheet } from '@/components/area/BrowseAreasSheet';
import { Chip } from '@/components/ui/Chip';
import { useCatalog } from '@/hooks/useCatalog';
import { useCurrentArea } from '@/hooks/useCurrentArea';
import { useLocalization } from '@/hooks/useLocalization';
import { updatePrefs, usePrefsStore } from '@/stores/prefs-store';

/** Names the visitor's area, and opens browsing by area. */
export function AreaChip(): ReactElement {
  const { t, getName } = useLocalization();
  const { districtsById } = useCatalog();
  const area = useCurrentArea();
  const lastDistrict = usePrefsStore(({ data }) => districtsById.get(data.lastDistrictId ?? ''));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const currentDistrictId = area.type === 'district' ? area.district.id : undefined;
  useEffect(() => {
    if (currentDistrictId) void updatePrefs({ lastDistrictId: currentDistrictId });
  }, [currentDistrictId]);

  function getLabel(): string {
    if (area.type === 'district') return t('area.youAreIn', { name: getName(area.district) });
    if (area.type === 'outside') return t('area.outside');
    if (lastDistrict) return getName(lastDistrict);
    return t(area.type === 'locating' ? 'location.locating' : 'area.choose');
  }

  return (
    <>
      <Chip
        label={getLabel()}
        icon={MapPin}
        trailingIcon={ChevronDown}
        variant="onGradient"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <BrowseAreasSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
