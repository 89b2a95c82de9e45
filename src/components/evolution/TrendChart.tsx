import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { colors, fonts, radii, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import type { BodyMeasure, MeasurePoint } from '../../domain/bodyMeasures';
import {
  calculateChartLayout,
  calculateTouchArea,
  type ChartLayout,
  type ChartPoint,
  type MarkedPlan,
} from '../../domain/chartLayout';
import { AppText } from '../AppText';
import { useMeasureFormatter } from '../assessments/measureFormatter';
import { CHART_PAINT, createChartFormatters } from './chartAppearance';

const HEIGHT = 164;
const FONT_SIZE = 11;
/** Larger axis labels would leave no room for the line. A tapped value scales in full. */
const MAXIMUM_FONT_SCALE = 1.5;
const TOOLTIP_OFFSET = 12;

interface PlotProps {
  layout: ChartLayout;
  selectedPoint: ChartPoint | undefined;
}

function Plot({ layout, selectedPoint }: PlotProps) {
  const { width, height, fontSize, paths, points, labels } = layout;
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={paths.grid} {...CHART_PAINT.grid} />
      <Path d={paths.area} {...CHART_PAINT.area} />
      <Path d={paths.planMarkers} {...CHART_PAINT.planMarkers} />
      <Path d={paths.line} {...CHART_PAINT.line} />
      {labels.map(({ text, x, y, anchor }) => (
        <Text
          key={`${x},${y}`}
          x={x}
          y={y}
          textAnchor={anchor}
          fontFamily={fonts.regular}
          fontSize={fontSize}
          {...CHART_PAINT.label}
        >
          {text}
        </Text>
      ))}
      {points.map(point => (
        <Circle
          key={point.assessmentId}
          cx={point.x}
          cy={point.y}
          {...CHART_PAINT.point}
          {...(point === selectedPoint && { r: 5.5, fill: colors.primary })}
        />
      ))}
    </Svg>
  );
}

/** Anchors the tooltip to the side of `point` that has more room. */
function getTooltipPosition({ x, y }: ChartPoint, { width, height }: ChartLayout) {
  return {
    ...(x < width / 2 ? { left: x } : { right: width - x }),
    ...(y < height / 2 ? { top: y + TOOLTIP_OFFSET } : { bottom: height - y + TOOLTIP_OFFSET }),
  };
}

interface Props {
  measure: BodyMeasure;
  series: readonly MeasurePoint[];
  plans: readonly MarkedPlan[];
}

/** A measure over time. A tap shows the value of the nearest point, and a second tap hides it. */
export function TrendChart({ measure, series, plans }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getLabel, formatValue } = useMeasureFormatter();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const [selectedId, setSelectedId] = useState<string>();

  const layout = calculateChartLayout({
    series,
    plans,
    width,
    height: HEIGHT * fontScale,
    fontSize: FONT_SIZE * fontScale,
    ...createChartFormatters(t, formatter),
  });
  const selectedPoint = layout.points.find(point => point.assessmentId === selectedId);

  return (
    <View
      role="group"
      aria-label={t('evolution.chartLabel', { measure: getLabel(measure) })}
      style={{ height: layout.height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <Plot layout={layout} selectedPoint={selectedPoint} />}
      {width > 0 &&
        layout.points.map(point => (
          <Pressable
            key={point.assessmentId}
            role="button"
            aria-label={`${formatter.formatDate(point.date, 'long')}, ${formatValue(measure, point.value)}`}
            onPress={() => setSelectedId(point === selectedPoint ? undefined : point.assessmentId)}
            style={[styles.touchArea, calculateTouchArea(point, layout)]}
          />
        ))}
      {selectedPoint && (
        <View style={[styles.tooltip, getTooltipPosition(selectedPoint, layout)]}>
          <AppText variant="label" color="summaryText">
            {formatValue(measure, selectedPoint.value)}
          </AppText>
          <AppText variant="small" color="summarySecondaryText">
            {formatter.formatDate(selectedPoint.date, 'medium')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute' },
  tooltip: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.summary,
    pointerEvents: 'none',
  },
});
