import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

const PADDING = { top: 10, right: 8, bottom: 24, left: 40 };
const TICK_STEPS = [5, 10, 25, 50];
const MAX_TICK_INTERVAL_COUNT = 4;
/** Keeps date labels such as "Sept 2026" apart. */
const MIN_WIDTH_PER_LABEL = 80;
const MAX_DATE_LABEL_COUNT = 4;

/** Returns evenly spaced whole percentages from 0 to 100 that enclose `percentages`. */
export function getPercentTicks(percentages: number[]): number[] {
  const lowest = Math.min(...percentages);
  const highest = Math.max(...percentages);
  const getTicks = (step: number) => {
    const first = Math.max(0, (Math.ceil(lowest / step) - 1) * step);
    const last = Math.min(100, (Math.floor(highest / step) + 1) * step);
    return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
  };
  return (
    TICK_STEPS.map(getTicks).find((ticks) => ticks.length <= MAX_TICK_INTERVAL_COUNT + 1) ?? []
  );
}

/** Returns up to MAX_DATE_LABEL_COUNT evenly spread indexes, the first and the last among them. */
function getLabelIndexes(pointCount: number, width: number): number[] {
  const fitsAllLabels = pointCount > 6 && width >= MAX_DATE_LABEL_COUNT * MIN_WIDTH_PER_LABEL;
  const labelCount = Math.min(
    pointCount,
    fitsAllLabels ? MAX_DATE_LABEL_COUNT : MAX_DATE_LABEL_COUNT - 1,
  );
  return Array.from({ length: labelCount }, (_, index) =>
    Math.round((index * (pointCount - 1)) / (labelCount - 1)),
  );
}

/** Computes the geometry of a chart of two or more `percentages`, spaced evenly along x. */
export function computeTrendLayout(percentages: number[], width: number, height: number) {
  const ticks = getPercentTicks(percentages);
  const plot = {
    left: PADDING.left,
    right: width - PADDING.right,
    top: PADDING.top,
    bottom: height - PADDING.bottom,
  };
  const scaleX = scaleLinear([0, percentages.length - 1], [plot.left, plot.right]).clamp(true);
  const scaleY = scaleLinear([Math.min(...ticks), Math.max(...ticks)], [plot.bottom, plot.top]);
  const positions = percentages.map((percentage, index): [number, number] => [
    scaleX(index),
    scaleY(percentage),
  ]);

  return {
    plot,
    positions,
    linePath: line()(positions) ?? '',
    areaPath: area().y0(plot.bottom)(positions) ?? '',
    ticks: ticks.map((percentage) => ({ percentage, y: scaleY(percentage) })),
    labels: getLabelIndexes(percentages.length, width).map((index) => ({
      index,
      x: scaleX(index),
    })),
    findNearestIndex: (x: number) => Math.round(scaleX.invert(x)),
  };
}
