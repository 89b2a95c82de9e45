import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, TOUCH_TARGET, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  tone: Tone;
  icon: IconName;
  /** In bold, before `children`. */
  title?: string;
  children?: ReactNode;
  onPress?(): void;
}

/** A tinted strip for a warning or a hint. */
export function Notice({ tone, icon, title, children, onPress }: Props) {
  const { text: color, tint } = tones[tone];
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" style={[styles.text, { color }]}>
        {title ? (
          <AppText variant="label" style={{ color }}>
            {children ? `${title} ` : title}
          </AppText>
        ) : null}
        {children}
      </AppText>
    </>
  );
  const style = [styles.notice, { backgroundColor: tint }];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={[style, styles.pressable]}>
      {content}
      <Icon name="chevron-right" size={18} color={color} />
    </Touchable>
  ) : (
    <View style={style} aria-live="polite">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.card,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.input,
  },
  pressable: { minHeight: TOUCH_TARGET },
  text: { flex: 1 },
});
