import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';

/** The dark card that holds a screen's headline figure. A screen has at most one. */
export function SummaryCard({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, style]} />;
}

export function SummaryDivider() {
  return (
    <Svg height={1} width="100%" aria-hidden>
      <Line x1="0" x2="100%" y1={0.5} y2={0.5} stroke={colors.summaryTrack} strokeDasharray="3 3" />
    </Svg>
  );
}

interface TileProps {
  label: string;
  value: string;
  caption?: string;
  /** Shows the value as a headline figure. */
  isHeadline?: boolean;
  /** Between the value and the caption, such as a `MeterBar`. */
  children?: ReactNode;
}

export function SummaryTile({ label, value, caption, isHeadline, children }: TileProps) {
  return (
    <View style={styles.tile} accessible>
      <AppText variant="small" color="summarySecondaryText">
        {label}
      </AppText>
      <AppText
        variant={isHeadline ? 'title' : 'bodyStrong'}
        color={isHeadline ? 'figure' : 'summaryText'}
      >
        {value}
      </AppText>
      {children}
      {caption ? (
        <AppText variant="small" color="summarySecondaryText">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    gap: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.summary,
  },
  tile: {
    flexGrow: 1,
    padding: spacing.sm,
    gap: 2,
    borderRadius: radii.input,
    backgroundColor: colors.summaryTile,
  },
});
