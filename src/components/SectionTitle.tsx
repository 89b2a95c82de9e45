import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Green text at the right; a link when `onPressDetail` is given. */
  detail?: string;
  onPressDetail?(): void;
}

export function SectionTitle({ title, detail, onPressDetail }: Props) {
  const detailText = detail ? (
    <AppText variant="label" color="primary">
      {detail}
    </AppText>
  ) : null;
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {onPressDetail ? (
        <Touchable role="link" onPress={() => onPressDetail()} style={styles.link}>
          {detailText}
        </Touchable>
      ) : (
        detailText
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -spacing.sm,
    justifyContent: 'center',
  },
});
