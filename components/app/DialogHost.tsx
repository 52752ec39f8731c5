import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { dismissDialog, useDialogStore } from '@/stores/dialog-store';

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { content, isVisible } = useDialogStore();
  if (!content) return null;

  const { title, body, action } = content;
  return (
    <Portal>
      <Dialog
        visible={isVisible}
        onDismiss={dismissDialog}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <View style={styles.content}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText isSecondary selectable>
            {body}
          </AppText>
          <Row wraps style={styles.actions}>
            <Button
              label={t(action ? 'common.cancel' : 'common.ok')}
              variant="tonal"
              style={styles.button}
              onPress={dismissDialog}
            />
            {action && (
              <Button
                label={action.label}
                variant={action.isDestructive ? 'destructive' : 'primary'}
                style={styles.button}
                onPress={() => {
                  dismissDialog();
                  action.onPress();
                }}
              />
            )}
          </Row>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADII.sheet },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  actions: { marginTop: SPACING.md },
  button: { flexGrow: 1 },
});
