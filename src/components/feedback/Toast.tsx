import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, tones, TOUCH_TARGET } from '../../constants/theme';
import type { ToastOptions } from '../../context/FeedbackContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const SHORT_DURATION_MILLISECONDS = 3000;
const LONG_DURATION_MILLISECONDS = 7000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;
const ICONS = { success: 'check-circle', danger: 'alert-circle', info: 'information' } as const;

interface Props extends ToastOptions {
  message: string;
  onDismiss(): void;
}

export function Toast({ message, tone = 'success', action, onDismiss }: Props) {
  const { text: color, tint } = tones[tone];
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const duration =
    tone === 'success' && !action ? SHORT_DURATION_MILLISECONDS : LONG_DURATION_MILLISECONDS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onDismiss, duration);
    return () => clearTimeout(timer);
  }, [message, duration, onDismiss]);

  return (
    <KeyboardStickyView style={[styles.container, { bottom }, !action && styles.untouchable]}>
      <View role="alert" style={[styles.toast, { backgroundColor: tint, borderColor: color }]}>
        <Icon name={ICONS[tone]} size={20} color={color} />
        <AppText variant="label" style={[styles.message, { color }]}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <AppText variant="bodyStrong" style={{ color }}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, right: spacing.md },
  untouchable: { pointerEvents: 'none' },
  toast: {
    minHeight: 48,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
