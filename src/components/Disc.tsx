import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, radii, tones, type Tone } from '../constants/theme';
import { getInitials } from '../helpers/text';
import { Icon, type IconName } from './Icon';

const DEFAULT_SIZE = 40;

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'success', size = DEFAULT_SIZE }: IconDiscProps) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

interface AvatarProps {
  name: string;
  /** The larger, outlined form of the greeting header. */
  isRinged?: boolean;
}

export function Avatar({ name, isRinged }: AvatarProps) {
  return (
    <View style={[styles.disc, isRinged ? styles.ringed : styles.tinted]} aria-hidden>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: isRinged ? 16 : 14 }]}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  tinted: { width: DEFAULT_SIZE, height: DEFAULT_SIZE, backgroundColor: colors.primaryTint },
  ringed: {
    width: 50,
    height: 50,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
  initials: { fontFamily: fonts.bold, color: colors.primary },
});
