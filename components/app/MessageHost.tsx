import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { dismissMessage, useMessageStore } from '@/stores/message-store';

import { TAB_BAR_HEIGHT } from './TabBar';

const MESSAGE_DURATION_MS = 5000;

export function MessageHost(): ReactElement | null {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { message, messageId } = useMessageStore();
  if (!message) return null;

  const { text, action } = message;
  return (
    <Snackbar
      key={messageId}
      visible
      duration={MESSAGE_DURATION_MS}
      onDismiss={dismissMessage}
      wrapperStyle={{ paddingBottom: insets.bottom + TAB_BAR_HEIGHT }}
      style={styles.snackbar}
    >
      <Row gap="md">
        <AppText color={colors.inverseOnSurface} style={styles.text}>
          {text}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            color={colors.inversePrimary}
            style={styles.action}
            onPress={() => {
              dismissMessage();
              action.onPress();
            }}
          />
        )}
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: RADII.button },
  text: { flex: 1 },
  action: { marginVertical: -SPACING.md },
});
