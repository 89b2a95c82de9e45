import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { colors, spacing } from '../../constants/theme';
import { useAccountSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import type { LockController, LockState } from './lockController';
import { PrivacyCover } from './PrivacyCover';
import { UnlockPasswordForm } from './UnlockPasswordForm';

/** Keeps the Unlock button above the keyboard, with the focused field. */
const KEYBOARD_CLEARANCE = 110;

function DiagonalEdge() {
  return (
    <Svg
      width="100%"
      height={64}
      viewBox="0 0 390 64"
      preserveAspectRatio="none"
      style={styles.edge}
      aria-hidden
    >
      <Path d="M0 0H390V3L0 49Z" fill={colors.primary} />
      <Path d="M0 48L390 2V17L0 63Z" fill={colors.primaryOutline} />
    </Svg>
  );
}

function PanelHeading({ title, message }: { title: string; message: string }) {
  return (
    <>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="secondaryText" aria-live="polite" style={styles.message}>
        {message}
      </AppText>
    </>
  );
}

/** Asks in place, because a dialog would open under the overlay on iOS. */
function SignOutPanel({ onCancel }: { onCancel(): void }) {
  const { t } = useTranslation();
  const session = useAccountSession();
  const signOut = useAction(() => session.suspendSession());
  return (
    <>
      <PanelHeading title={t('auth.signOut.title')} message={t('lock.signOutMessage')} />
      <Button label={t('auth.signOut.action')} isBusy={signOut.isRunning} onPress={signOut.run} />
      <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />
    </>
  );
}

interface Props {
  controller: LockController;
  refusal: NonNullable<LockState['refusal']>;
}

function UnlockPanel({ controller, refusal }: Props) {
  const { t } = useTranslation();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const hasScreenLock = refusal !== 'unavailable';

  if (prefersPassword || !hasScreenLock) {
    const message = t(hasScreenLock ? 'lock.passwordMessage' : 'lock.noScreenLockMessage');
    return (
      <>
        <PanelHeading title={t('lock.title')} message={message} />
        <UnlockPasswordForm onUnlocked={() => controller.unlock()} />
        {hasScreenLock && (
          <Button
            label={t('lock.useScreenLock')}
            variant="outline"
            onPress={() => void controller.showPrompt()}
          />
        )}
      </>
    );
  }
  return (
    <>
      <PanelHeading
        title={t('lock.title')}
        message={t(refusal === 'failed' ? 'lock.promptFailed' : 'lock.message')}
      />
      <Button
        label={t('lock.unlock')}
        icon="lock-open-variant-outline"
        onPress={() => void controller.showPrompt()}
      />
      <Button
        label={t('lock.usePassword')}
        variant="outline"
        onPress={() => setPrefersPassword(true)}
      />
    </>
  );
}

export function LockScreen(props: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PrivacyCover style={{ paddingTop: insets.top }} />
        <DiagonalEdge />
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
          {isSigningOut ? (
            <SignOutPanel onCancel={() => setIsSigningOut(false)} />
          ) : (
            <>
              <UnlockPanel {...props} />
              <Button
                label={t('auth.signOut.action')}
                variant="text"
                onPress={() => setIsSigningOut(true)}
              />
            </>
          )}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
  edge: { marginTop: -1 },
  panel: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.sm },
  message: { marginBottom: spacing.xs },
});
