import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFooter, screenStyles } from './Screen';

const TALL_HEIGHT_FRACTION = 0.88;

/** `afterClose` runs once the sheet is gone, since iOS cannot present anything over it. */
export type CloseSheet = (afterClose?: () => void) => void;

interface Props {
  title: string;
  subtitle?: string;
  /** Called when the sheet has closed, by any means. The parent then unmounts it. */
  onClose(): void;
  /** A fixed tall sheet whose content scrolls by itself, such as a `CardList`. */
  isTall?: boolean;
  /** The primary button, which stays in view while the content scrolls. */
  renderFooter?(closeSheet: CloseSheet): ReactNode;
  children(closeSheet: CloseSheet): ReactNode;
}

/** A bottom sheet that opens when it mounts: `{isOpen && <Sheet …/>}`. */
export function Sheet({ title, subtitle, onClose, isTall, renderFooter, children }: Props) {
  const { t } = useTranslation();
  const sheet = useRef<ActionSheetRef>(null);
  const afterClose = useRef<() => void>(undefined);
  const insets = useSafeAreaInsets();
  const maximumHeight = useWindowDimensions().height * TALL_HEIGHT_FRACTION;

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.show();
  }, []);

  const closeSheet: CloseSheet = callback => {
    afterClose.current = callback;
    sheet.current?.hide();
  };

  function handleClose() {
    const callback = afterClose.current;
    afterClose.current = undefined;
    onClose();
    if (callback) {
      requestAnimationFrame(callback);
    }
  }

  return (
    <ActionSheet
      ref={sheet}
      onClose={handleClose}
      gestureEnabled={!isTall}
      useBottomSafeAreaPadding={false}
      overlayColor={colors.text}
      defaultOverlayOpacity={0.45}
      backdropProps={{ 'aria-hidden': true, focusable: false }}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}
    >
      <View
        aria-label={title}
        role="group"
        style={
          isTall
            ? [styles.tall, { height: maximumHeight }]
            : { maxHeight: maximumHeight, flexShrink: 1 }
        }
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="heading" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="secondaryText">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton
            isPlain
            icon="close"
            color={colors.secondaryText}
            label={t('common.close')}
            onPress={closeSheet}
          />
        </View>
        {isTall ? (
          children(closeSheet)
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              screenStyles.content,
              { paddingBottom: (renderFooter ? 0 : insets.bottom) + spacing.md },
            ]}
          >
            {children(closeSheet)}
          </ScrollView>
        )}
        {renderFooter && <ScreenFooter>{renderFooter(closeSheet)}</ScreenFooter>}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  container: {
    borderTopLeftRadius: spacing.lg,
    borderTopRightRadius: spacing.lg,
    backgroundColor: colors.page,
  },
  indicator: {
    width: 40,
    height: 4,
    marginTop: 8,
    marginBottom: 0,
    backgroundColor: colors.summarySecondaryText,
  },
  tall: { maxHeight: '100%', paddingTop: spacing.sm },
  header: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: { flex: 1 },
});
