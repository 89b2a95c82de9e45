import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';
import { RecordingBar } from './consultations/RecordingBar';
import { SyncBanner } from './sync/SyncBanner';

interface ScreenProps {
  header: ReactNode;
  /** Fixed under the header, such as a search field or tabs. */
  toolbar?: ReactNode;
  /** A `ScrollContent` or a `CardList`, then an optional `ScreenFooter`. */
  children: ReactNode;
}

export function Screen({ header, toolbar, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.top}>
        {header}
        <RecordingBar />
        <SyncBanner />
        {toolbar}
      </View>
      {children}
    </View>
  );
}

/** Keeps the end of a scrolling view clear of the home bar or the raised tab button. */
export function useContentBottomPadding(): number {
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isAboveTabBar ? spacing.xl : insets.bottom + spacing.md;
}

export function ScrollContent({ children }: { children: ReactNode }) {
  const paddingBottom = useContentBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** The white bar that holds a screen's primary buttons. */
export function ScreenFooter({ style, ...props }: ViewProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.card;
  return <View {...props} style={[styles.footer, { paddingBottom }, style]} />;
}

export const screenStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, gap: spacing.card },
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  top: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.card,
    gap: spacing.card,
  },
  footer: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.card,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
