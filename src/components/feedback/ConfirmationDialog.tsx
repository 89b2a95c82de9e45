import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import type { Confirmation } from '../../context/FeedbackContext';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface Props extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.md,
  };
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={[styles.center, safeArea]}>
        <View style={styles.dialog}>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color="secondaryText" align="center" style={styles.message}>
              {message}
            </AppText>
          ) : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => onAnswer(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  center: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: 20,
    backgroundColor: colors.card,
  },
  message: { marginBottom: spacing.xs },
});
