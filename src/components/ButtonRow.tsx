import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { spacing } from '../constants/theme';

interface Props {
  secondary: ButtonProps | undefined;
  primary: ButtonProps;
}

/** Two buttons that share a row, or stack when their labels would not fit on one line. */
export function ButtonRow({ secondary, primary }: Props) {
  return (
    <View style={styles.row}>
      {secondary && <Button variant="outline" {...secondary} style={styles.button} />}
      <Button {...primary} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
