import Constants from 'expo-constants';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/hooks/useCatalog';
import { formatDate } from '@/utils/format-time';
import { toKuwaitTime } from '@/utils/kuwait-time';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { catalog } = useCatalog();
  const publicationDate = toKuwaitTime(Date.parse(catalog.publishedAt)).today.date;

  return (
    <Section title={t('settings.about')}>
      <ListCard>
        <ListRow
          title={t('settings.guideUpdated')}
          icon={RefreshCw}
          value={formatDate(publicationDate, 'fullDate', t)}
        />
        <ListRow
          title={t('privacy.title')}
          icon={ShieldCheck}
          trailing={<Icon source={ChevronRight} size={18} />}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow title={t('settings.version')} icon={Info} value={Constants.expoConfig?.version} />
      </ListCard>
    </Section>
  );
}
