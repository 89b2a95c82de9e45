import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { ScreenFooter, screenStyles } from '../Screen';

interface Props {
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolling content that keeps the focused field and the footer above the keyboard. */
export function KeyboardContent({ footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenStyles.content, { paddingBottom: spacing.md }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
