import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../AppText';
import { IconDisc } from '../Disc';
import type { IconName } from '../Icon';
import { SummaryCard } from '../SummaryCard';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Progress or buttons, at full width. */
  children?: ReactNode;
}

/** The summary card of a consultation that is neither recording nor ready. */
export function StatusCard({ icon, tone, title, message, children }: Props) {
  const titleVariant = useHasLargeText() ? 'heading' : 'title';
  return (
    <SummaryCard style={styles.card}>
      <View style={styles.text} aria-live="polite">
        <IconDisc icon={icon} tone={tone} size={56} />
        <AppText variant={titleVariant} color="summaryText" role="heading" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="summarySecondaryText" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.lg, gap: spacing.md },
  text: { alignItems: 'center', gap: spacing.xs },
});
