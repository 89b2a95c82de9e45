import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { colors, radii, TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';
import { HorizontalScroll } from './HorizontalScroll';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | '';
  onChange(value: NoInfer<Value>): void;
  /** `tabs` switch what is shown; `radio` is a form's choice. */
  kind?: 'tabs' | 'radio';
  label?: string;
}

/** Pills in one track, which scrolls sideways when they do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  kind = 'tabs',
  label,
}: Props<Value>) {
  const isRadio = kind === 'radio';
  const scrollView = useRef<ScrollView>(null);
  const segmentOffsets = useRef(new Map<string, number>());

  function scrollToSelection(animated: boolean) {
    // The margin keeps the selection clear of the left chevron.
    const x = (segmentOffsets.current.get(value) ?? 0) - TOUCH_TARGET;
    scrollView.current?.scrollTo({ x: Math.max(0, x), animated });
  }
  const scrollAfterChange = useEffectEvent(() => scrollToSelection(true));
  useEffect(() => scrollAfterChange(), [value]);

  return (
    <View style={styles.track}>
      <HorizontalScroll
        ref={scrollView}
        backgroundColor={colors.primaryTint}
        role={isRadio ? 'radiogroup' : 'tablist'}
        aria-label={label}
        contentContainerStyle={styles.content}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role={isRadio ? 'radio' : 'tab'}
              {...(isRadio ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected })}
              onPress={() => onChange(option.value)}
              onLayout={event => {
                segmentOffsets.current.set(option.value, event.nativeEvent.layout.x);
                if (isSelected) {
                  scrollToSelection(false);
                }
              }}
              style={styles.segment}
            >
              <View style={[styles.pill, isSelected && styles.selected]}>
                <AppText variant="smallLabel" color={isSelected ? 'onPrimary' : 'text'}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.primaryOutline,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  content: { flexGrow: 1, paddingHorizontal: 4 },
  segment: { flexGrow: 1, minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingVertical: 4 },
  pill: {
    flexGrow: 1,
    padding: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primary },
});
