import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './Disc';
import type { IconName } from './Icon';
import { SprigIllustration } from './SprigIllustration';

/** The window height, in points at normal text size, that the full illustration needs. */
const FULL_SIZE_MINIMUM_HEIGHT = 700;

interface Props {
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Replaces the sprig, for an error or a search with no match. */
  icon?: IconName;
  tone?: Tone;
}

export function EmptyState({ title, message, action, icon, tone }: Props) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < FULL_SIZE_MINIMUM_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {icon ? (
        <IconDisc icon={icon} tone={tone} size={isCompact ? 64 : 84} />
      ) : (
        <SprigIllustration size={isCompact ? 84 : 140} />
      )}
      <AppText variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.md,
    paddingVertical: 48,
    alignItems: 'center',
    gap: spacing.xs,
  },
  compact: { paddingVertical: spacing.md },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.card, paddingHorizontal: spacing.xl },
});
