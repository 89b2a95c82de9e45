import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      {...props}
      style={[variants[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const variants = StyleSheet.create(typography);
