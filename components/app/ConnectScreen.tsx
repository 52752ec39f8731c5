import Languages from 'lucide-react-native/icons/languages';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { GUTTER, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useChooseLanguage } from '@/hooks/useChooseLanguage';
import { useLocalization } from '@/hooks/useLocalization';

interface ConnectScreenProps {
  onRetry: () => void;
}

export function ConnectScreen({ onRetry }: ConnectScreenProps): ReactElement {
  const { t, language } = useLocalization();
  const { colors } = useAppTheme();
  const chooseLanguage = useChooseLanguage();
  const otherLanguage = language === 'ar' ? 'en' : 'ar';

  return (
    <Screen>
      <Row style={styles.header}>
        <AppText variant="title" color={colors.primary}>
          {t('app.name')}
        </AppText>
        <Chip
          icon={Languages}
          label={t(`settings.languages.${otherLanguage}`)}
          onPress={() => chooseLanguage(otherLanguage)}
        />
      </Row>
      <EmptyState
        icon={WifiOff}
        title={t('catalog.connectTitle')}
        body={t('catalog.connectBody')}
        action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
