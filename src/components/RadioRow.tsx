import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One option of a `radiogroup` whose options are too long for `SegmentedControl`. */
export function RadioRow({ isSelected, onPress, style, children }: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={20} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
