import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, radii, shadows } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';

const BAR_HEIGHT = 58;
const CENTER_BUTTON_SIZE = 58;
const CENTER_BUTTON_RISE = 16;

export interface TabAppearance {
  label: string;
  icon: IconName;
}

interface Props extends BottomTabBarProps {
  tabs: Record<string, TabAppearance>;
  /** A raised button between the two halves of the tabs. */
  centerAction?: { label: string; onPress(): void };
}

export function TabBar({ state, navigation, insets, tabs, centerAction }: Props) {
  const hasLargeText = useHasLargeText();
  const items: ReactNode[] = state.routes.map((route, index) => {
    const tab = tabs[route.name];
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'secondaryText';
    return (
      tab && (
        <Touchable
          key={route.key}
          role="tab"
          aria-label={tab.label}
          aria-selected={isSelected}
          onPress={() => navigation.navigate(route.name)}
          style={styles.tab}
        >
          <Icon name={tab.icon} size={hasLargeText ? 30 : 24} color={colors[color]} />
          {!hasLargeText && (
            <AppText variant="smallLabel" color={color} numberOfLines={1}>
              {tab.label}
            </AppText>
          )}
        </Touchable>
      )
    );
  });
  if (centerAction) {
    items.splice(items.length / 2, 0, <View key="center" style={styles.centerGap} />);
  }

  // Android delivers no touch outside a parent's bounds, so the container includes the raised part.
  return (
    <View style={styles.container}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {items}
      </View>
      {centerAction && (
        <Touchable
          aria-label={centerAction.label}
          onPress={centerAction.onPress}
          style={styles.centerButton}
        >
          <Icon name="plus" size={28} color={colors.onPrimary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    marginTop: -CENTER_BUTTON_RISE,
    paddingTop: CENTER_BUTTON_RISE,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, height: BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  centerGap: { width: CENTER_BUTTON_SIZE + 8 },
  centerButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
});
