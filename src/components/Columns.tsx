import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';

interface Props {
  /** The narrowest column at normal text size. Columns wrap when they would be narrower. */
  minimumWidth?: number;
  gap?: number;
  children: ReactNode;
}

/** Lays its children out in equal columns. */
export function Columns({ minimumWidth = 110, gap = spacing.card, children }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, { gap }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.column, { flexBasis: minimumWidth * fontScale }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
