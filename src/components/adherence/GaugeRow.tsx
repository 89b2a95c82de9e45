import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { RingGauge } from '../RingGauge';

interface Props {
  /** Null shows a dash. */
  percent: number | null;
  caption: string;
  children: ReactNode;
}

/** A summary card's ring with its text beside it, or under it when the text is large. */
export function GaugeRow({ percent, caption, children }: Props) {
  const { formatNumber } = useFormatter();
  const isStacked = useHasLargeText();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <RingGauge
        fraction={(percent ?? 0) / 100}
        value={percent === null ? '—' : `${formatNumber(percent)}%`}
        caption={caption}
      />
      <View style={[styles.text, !isStacked && styles.besideRing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.card },
  text: { alignItems: 'flex-start', gap: 2 },
  besideRing: { flex: 1 },
});
