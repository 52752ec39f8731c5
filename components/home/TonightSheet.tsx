import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { OVERLAY_COLORS } from '@/constants/design-tokens';
import { useFilteredListings } from '@/hooks/useFilteredListings';
import { openResults } from '@/services/navigation';
import { useClockStore } from '@/stores/clock-store';
import { createTimeFilter } from '@/utils/filter-list';
import { formatWeekday } from '@/utils/format-time';
import { isDeviceInKuwaitTime } from '@/utils/kuwait-time';
import { joinDetails } from '@/utils/localized-text';
import { getTonightOptions, type TonightOption } from '@/utils/tonight';

import { NightRow } from './NightRow';

const OPTION_ICONS = { tenPm: Moon, midnight: MoonStar, twoAm: Sparkles };

interface TonightRowProps {
  option: TonightOption;
  onChoose: () => void;
}

function TonightRow({ option, onChoose }: TonightRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, timestamp, weekday, hasPassed } = option;
  const filters = useMemo(() => [createTimeFilter(timestamp)], [timestamp]);
  const count = useFilteredListings(filters).length;

  return (
    <NightRow
      icon={OPTION_ICONS[id]}
      title={t(`tonight.times.${id}`)}
      subtitle={t(`tonight.days.${id}`, { day: formatWeekday(weekday, t) })}
      value={hasPassed ? t('tonight.passed') : t('common.placeCount', { count })}
      disabled={hasPassed}
      onPress={() => {
        onChoose();
        openResults(filters);
      }}
    />
  );
}

interface TonightSheetProps {
  onClose: () => void;
}

export function TonightSheet({ onClose }: TonightSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useClockStore((state) => state.now);

  const header = (
    <View>
      <AppText variant="display" role="heading" color={OVERLAY_COLORS.text}>
        {t('tonight.title')}
      </AppText>
      <AppText color={OVERLAY_COLORS.secondaryText}>
        {joinDetails([t('tonight.subtitle'), !isDeviceInKuwaitTime() && t('time.kuwaitTime')])}
      </AppText>
    </View>
  );

  return (
    <Sheet isNight header={header} onClose={onClose}>
      {getTonightOptions(now).map((option) => (
        <TonightRow key={option.id} option={option} onChoose={onClose} />
      ))}
    </Sheet>
  );
}
