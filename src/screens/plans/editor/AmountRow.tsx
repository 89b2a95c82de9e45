import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

interface Props {
  /** The grams field and its neighbours. They move under `children` when the text is large. */
  controls: ReactNode;
  error: string | undefined;
  children: ReactNode;
}

/** A food with its editable amount. */
export function AmountRow({ controls, error, children }: Props) {
  const isStacked = useHasLargeText();
  return (
    <View style={styles.container}>
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={!isStacked && styles.text}>{children}</View>
        <View style={styles.controls}>{controls}</View>
      </View>
      {error ? (
        <AppText variant="small" color="danger" align="right" aria-live="polite">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingVertical: 8,
    gap: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { gap: 4 },
  text: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
