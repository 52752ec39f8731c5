import BookOpen from 'lucide-react-native/icons/book-open';
import Bug from 'lucide-react-native/icons/bug';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { GUTTER } from '@/constants/design-tokens';

const TOPICS = [
  { key: 'phone', icon: Smartphone },
  { key: 'guide', icon: BookOpen },
  { key: 'location', icon: MapPin },
  { key: 'map', icon: MapIcon },
  { key: 'crashes', icon: Bug },
] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} hasBackButton />
      <ScreenScrollView>
        <AppText variant="heading">{t('privacy.headline')}</AppText>
        <ListCard>
          {TOPICS.map(({ key, icon }) => (
            <Row key={key} gap="md" style={styles.topic}>
              <IconTile icon={icon} size={44} />
              <View style={styles.text}>
                <AppText variant="bodyStrong" role="heading">
                  {t(`privacy.${key}.title`)}
                </AppText>
                <AppText variant="caption" isSecondary>
                  {t(`privacy.${key}.body`)}
                </AppText>
              </View>
            </Row>
          ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start', padding: GUTTER },
  text: { flex: 1 },
});
