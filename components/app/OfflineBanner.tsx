import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import { useCatalogRefresh } from '@/hooks/useCatalogQueries';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isOffline } = useCatalogRefresh();
  if (!isOffline) return null;
  return <Notice icon={WifiOff} tone="warning" text={t('catalog.offline')} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
});
