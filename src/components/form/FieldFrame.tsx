import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, spacing, TOUCH_TARGET, typography } from '../../constants/theme';
import { AppText } from '../AppText';

export interface FieldTexts {
  label: string;
  /** Under the field, unless there is an error. */
  hint?: string;
  error?: string;
}

/** A field's label above it, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: FieldTexts & { children: ReactNode }) {
  return (
    <View style={styles.frame}>
      <AppText variant="label" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      {children}
      {error || hint ? (
        <AppText variant="small" color={error ? 'danger' : 'secondaryText'} aria-live="polite">
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 46,
    paddingHorizontal: spacing.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
});

const styles = StyleSheet.create({ frame: { gap: 4 } });
