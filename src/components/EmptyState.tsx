import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './Disc';
import type { IconName } from './Icon';
import { SprigIllustration } from './SprigIllustration';

interface Props {
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Replaces the sprig, for an error or a search with no match. */
  icon?: IconName;
  tone?: Tone;
}

export function EmptyState({ title, message, action, icon, tone }: Props) {
  return (
    <View style={styles.container}>
      {icon ? <IconDisc icon={icon} tone={tone} size={84} /> : <SprigIllustration />}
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
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.card, paddingHorizontal: spacing.xl },
});
