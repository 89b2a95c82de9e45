import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Chip({ label, tone, icon }: Props) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="smallLabel" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
