import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type ColorName } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  titleColor?: ColorName;
  caption?: string;
  /** An `Avatar` or an `IconDisc`. Large text needs its width, so it must be only decoration. */
  leading?: ReactNode;
  /** A chip or a figure. It moves under the text when the text is large. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Marks the current choice of a list of options. */
  isSelected?: boolean;
  onPress?(): void;
  /** More lines under the caption. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  caption,
  leading,
  trailing,
  hasChevron,
  isSelected,
  onPress,
  children,
}: Props) {
  const isStacked = useHasLargeText();
  const content = (
    <>
      {!isStacked && leading}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'primary' : titleColor}
          numberOfLines={isStacked ? 4 : 2}
        >
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        ) : null}
        {children}
        {isStacked && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isStacked && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {isSelected && <Icon name="check" />}
      {hasChevron && <Icon name="chevron-right" color={colors.secondaryText} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
  stackedTrailing: { marginTop: 4, alignItems: 'flex-start', gap: 2 },
});
