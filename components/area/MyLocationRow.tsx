import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '@/components/ui/ListRow';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useCurrentArea } from '@/hooks/useCurrentArea';
import { useLocalization } from '@/hooks/useLocalization';
import { useLocationAction } from '@/hooks/useLocationAction';
import { useLocationStore } from '@/stores/location-store';

import { type AreaChoice, AreaRow } from './AreaRow';

interface MyLocationRowProps {
  choice: AreaChoice;
}

/** "Use my location", which becomes the visitor's district once that is known. */
export function MyLocationRow({ choice }: MyLocationRowProps): ReactElement {
  const { t, getName } = useLocalization();
  const { colors } = useAppTheme();
  const area = useCurrentArea();
  const status = useLocationStore((state) => state.status);
  const runLocationAction = useLocationAction();

  switch (area.type) {
    case 'district':
      return (
        <AreaRow
          area={{ key: 'district', value: area.district.id }}
          title={t('area.youAreIn', { name: getName(area.district) })}
          icon={LocateFixed}
          choice={choice}
        />
      );
    case 'outside':
      return <ListRow title={t('area.outside')} icon={LocateFixed} />;
    case 'locating':
      return (
        <ListRow
          title={t('location.locating')}
          icon={LocateFixed}
          trailing={<ActivityIndicator size={18} />}
        />
      );
    case 'unknown':
      return (
        <ListRow
          title={t('location.use')}
          description={t(`location.hints.${status}`)}
          icon={LocateFixed}
          color={colors.primary}
          onPress={runLocationAction}
        />
      );
  }
}
