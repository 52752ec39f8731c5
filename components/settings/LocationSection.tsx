import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useLocationAction } from '@/hooks/useLocationAction';
import { type LocationStatus, useLocationStore } from '@/stores/location-store';

const STATUS_TONES: Record<LocationStatus, BadgeTone> = {
  notAsked: 'primary',
  granted: 'success',
  approximate: 'warning',
  denied: 'error',
  unavailable: 'warning',
};

export function LocationSection(): ReactElement {
  const { t } = useTranslation();
  const { status, isLocating, position } = useLocationStore();
  const runLocationAction = useLocationAction();

  const badge =
    isLocating && !position ? (
      <Badge tone="primary" label={t('location.locating')} />
    ) : (
      <Badge tone={STATUS_TONES[status]} label={t(`location.statuses.${status}`)} />
    );

  return (
    <Section title={t('settings.location')} subtitle={t(`location.hints.${status}`)}>
      <ListCard>
        <ListRow title={t('settings.locationAccess')} icon={MapPin} trailing={badge} />
        <TextButton label={t(`location.actions.${status}`)} onPress={runLocationAction} />
      </ListCard>
    </Section>
  );
}
