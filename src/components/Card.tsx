import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card of a few rows with dividers between them. A list that can grow uses `CardList`. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.card, styles.rows]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { padding: 14, gap: spacing.card },
  rows: { paddingHorizontal: 14 },
  divider: { height: 1, backgroundColor: colors.divider },
});
