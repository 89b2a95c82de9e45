import { useRef, useState, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Icon } from './Icon';

/** Content that overflows by less than this is only padding. */
const OVERFLOW_TOLERANCE = 6;

interface Props extends ScrollViewProps {
  ref: Ref<ScrollView>;
  /** The colour behind the content, on which the chevrons are drawn. */
  backgroundColor: string;
}

/** Scrolls sideways, with a chevron at each edge that hides more content. */
export function HorizontalScroll({ backgroundColor, ...props }: Props) {
  const metrics = useRef({ offset: 0, viewportWidth: Infinity, contentWidth: 0 });
  const [overflowsLeft, setOverflowsLeft] = useState(false);
  const [overflowsRight, setOverflowsRight] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>) {
    const { offset, viewportWidth, contentWidth } = Object.assign(metrics.current, changes);
    setOverflowsLeft(offset > OVERFLOW_TOLERANCE);
    setOverflowsRight(contentWidth - viewportWidth - offset > OVERFLOW_TOLERANCE);
  }

  const renderChevron = (edge: 'left' | 'right') => (
    <View style={[styles.chevron, { [edge]: 0, backgroundColor }]}>
      <Icon name={`chevron-${edge}`} size={18} />
    </View>
  );
  return (
    <View>
      <ScrollView
        {...props}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event => updateMetrics({ offset: event.nativeEvent.contentOffset.x })}
        onLayout={event => updateMetrics({ viewportWidth: event.nativeEvent.layout.width })}
        onContentSizeChange={contentWidth => updateMetrics({ contentWidth })}
      />
      {overflowsLeft && renderChevron('left')}
      {overflowsRight && renderChevron('right')}
    </View>
  );
}

const styles = StyleSheet.create({
  chevron: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    paddingHorizontal: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
