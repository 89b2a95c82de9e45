/** The geometry of a line chart on a time axis. The screen and the PDF both draw from it. */
import { scaleLinear, scaleUtc, type ScaleTime } from 'd3-scale';
import { MILLISECONDS_PER_DAY } from '../helpers/calendar';
import { roundHalfUp } from '../helpers/decimal';
import type { CalendarDate, Plan } from '../types/records';
import type { MeasurePoint } from './bodyMeasures';
import { sortPlanVersions } from './planVersions';

/** A shorter time axis would get ticks between midnights. */
const MINIMUM_TIME_SPAN = 6 * MILLISECONDS_PER_DAY;
/** A narrower value axis would draw measurement noise as a steep trend. */
const MINIMUM_VALUE_SPAN = 2;
/** From this span on, a month's name without its year is ambiguous. */
const YEAR_LABEL_SPAN = 330 * MILLISECONDS_PER_DAY;
const DATE_TICK_COUNT = 5;
const VALUE_TICK_COUNT = 3;
/** The mean width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.58;
const LABEL_GAP = 8;

type DateTickUnit = 'day' | 'month' | 'monthYear';
export type MarkedPlan = Pick<Plan, 'version' | 'startDate'>;

export interface ChartOptions {
  /** Oldest first, and not empty. */
  series: readonly MeasurePoint[];
  plans: readonly MarkedPlan[];
  width: number;
  height: number;
  fontSize: number;
  formatValueTick(value: number): string;
  formatDateTick(date: CalendarDate, unit: DateTickUnit): string;
  formatPlanLabel(version: number): string;
}

interface Position {
  x: number;
  y: number;
}

/** `y` is the baseline. */
interface ChartLabel extends Position {
  text: string;
  anchor: 'middle' | 'end';
}

export interface ChartPoint extends MeasurePoint, Position {}

export interface ChartLayout {
  width: number;
  height: number;
  fontSize: number;
  points: ChartPoint[];
  labels: ChartLabel[];
  /** SVG path data. */
  paths: { line: string; area: string; grid: string; planMarkers: string };
}

type TimeScale = ScaleTime<number, number>;

function calculatePaddedExtent(values: readonly number[], minimumSpan: number): [number, number] {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(minimumSpan - (maximum - minimum), 0) / 2;
  return [minimum - padding, maximum + padding];
}

function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH;
}

/** Moves each label inside the chart, and drops one that would overlap an earlier one. */
function fitLabelRow(
  candidates: readonly { text: string; x: number }[],
  y: number,
  { width, fontSize }: ChartOptions,
): ChartLabel[] {
  const getHalfWidth = (text: string) => estimateTextWidth(text, fontSize) / 2;
  const labels: ChartLabel[] = [];
  for (const { text, x: preferredX } of candidates) {
    const halfWidth = getHalfWidth(text);
    const x = Math.min(Math.max(preferredX, halfWidth), width - halfWidth);
    const overlaps = labels.some(
      other => Math.abs(other.x - x) < halfWidth + getHalfWidth(other.text) + LABEL_GAP,
    );
    if (!overlaps) {
      labels.push({ text, x, y, anchor: 'middle' });
    }
  }
  return labels;
}

function listDateTicks(timeScale: TimeScale, timeSpan: number, options: ChartOptions) {
  const ticks = timeScale.ticks(DATE_TICK_COUNT);
  const monthUnit = timeSpan >= YEAR_LABEL_SPAN ? 'monthYear' : 'month';
  const unit = ticks.every(tick => tick.getUTCDate() === 1) ? monthUnit : 'day';
  return ticks.map(tick => ({
    text: options.formatDateTick(tick.toISOString().slice(0, 10), unit),
    x: timeScale(tick),
  }));
}

function buildPath(positions: readonly Position[]): string {
  return `M${positions.map(({ x, y }) => `${roundHalfUp(x, 1)} ${roundHalfUp(y, 1)}`).join('L')}`;
}

export function calculateChartLayout(options: ChartOptions): ChartLayout {
  const { series, plans, width, height, fontSize } = options;
  const top = fontSize + 14;
  const bottom = height - fontSize - 12;

  const values = series.map(point => point.value);
  const valueScale = scaleLinear(calculatePaddedExtent(values, MINIMUM_VALUE_SPAN), [bottom, top]);
  const valueTicks = valueScale
    .nice(VALUE_TICK_COUNT)
    .ticks(VALUE_TICK_COUNT)
    .map(value => ({ text: options.formatValueTick(value), y: valueScale(value) }));
  const valueLabelWidth = Math.max(
    ...valueTicks.map(({ text }) => estimateTextWidth(text, fontSize)),
  );
  const left = valueLabelWidth + LABEL_GAP + 2;
  const right = width - LABEL_GAP;

  const timestamps = series.map(point => Date.parse(point.date));
  const [startTime, endTime] = calculatePaddedExtent(timestamps, MINIMUM_TIME_SPAN);
  const timeScale = scaleUtc([startTime, endTime], [left, right]);
  const dateTicks = listDateTicks(timeScale, endTime - startTime, options);

  const points = series.map(point => ({
    ...point,
    x: timeScale(Date.parse(point.date)),
    y: valueScale(point.value),
  }));
  const areaCorners = [points.at(-1), points.at(0)].map(point => ({
    x: point?.x ?? left,
    y: bottom,
  }));
  // Newest first, so that the latest of several close versions keeps its label.
  const planMarkers = sortPlanVersions(plans)
    .reverse()
    .filter(
      ({ startDate }) => Date.parse(startDate) >= startTime && Date.parse(startDate) <= endTime,
    )
    .map(({ version, startDate }) => ({
      text: options.formatPlanLabel(version),
      x: timeScale(Date.parse(startDate)),
    }));

  return {
    width,
    height,
    fontSize,
    points,
    labels: [
      ...valueTicks.map(({ text, y }): ChartLabel => ({
        text,
        x: valueLabelWidth,
        y: y + fontSize / 3,
        anchor: 'end',
      })),
      ...fitLabelRow(dateTicks, height - 4, options),
      ...fitLabelRow(planMarkers, fontSize, options),
    ],
    paths: {
      line: buildPath(points),
      area: `${buildPath([...points, ...areaCorners])}Z`,
      grid: valueTicks.map(({ y }) => `M${left} ${y}H${right}`).join(''),
      planMarkers: planMarkers.map(({ x }) => `M${x} ${fontSize + 4}V${bottom}`).join(''),
    },
  };
}

interface TouchArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The part of 0 to `length` that is nearer to `position` than to any other of `positions`. */
function findNearestInterval(position: number, positions: readonly number[], length: number) {
  const previous = Math.max(...positions.filter(other => other < position));
  const next = Math.min(...positions.filter(other => other > position));
  const start = Math.max((previous + position) / 2, 0);
  return { start, size: Math.min((position + next) / 2, length) - start };
}

/** The region in which a tap selects `point`: the nearest date, then the nearest value. */
export function calculateTouchArea(point: ChartPoint, layout: ChartLayout): TouchArea {
  const xPositions = layout.points.map(({ x }) => x);
  const yPositions = layout.points.filter(({ x }) => x === point.x).map(({ y }) => y);
  const column = findNearestInterval(point.x, xPositions, layout.width);
  const row = findNearestInterval(point.y, yPositions, layout.height);
  return { left: column.start, top: row.start, width: column.size, height: row.size };
}
