import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';

export const CHART_HEIGHT = 148;

/** The space around the plot that the axis labels and the marker use. */
export const PLOT_MARGINS = { top: 8, right: 8, bottom: 24, left: 34 };

const Y_TICK_COUNT = 3;

export type ChartGeometry = ReturnType<typeof createChartGeometry>;

/** Lays `values` out at equal distances. The curve is monotone, so it adds no peak of its own. */
export function createChartGeometry(values: readonly number[], width: number) {
  const xScale = scaleLinear(
    [0, values.length - 1],
    [PLOT_MARGINS.left, width - PLOT_MARGINS.right],
  ).clamp(true);
  const yScale = scaleLinear(
    [0, Math.max(...values) || 1],
    [CHART_HEIGHT - PLOT_MARGINS.bottom, PLOT_MARGINS.top],
  ).nice(Y_TICK_COUNT);
  const createAreaPath = area<number>()
    .x((_value, index) => xScale(index))
    .y0(yScale(0))
    .y1(value => yScale(value))
    .curve(curveMonotoneX);
  const createLinePath = createAreaPath.lineY1();

  return {
    width,
    values,
    xScale,
    yScale,
    yTicks: yScale.ticks(Y_TICK_COUNT),
    areaPath: createAreaPath(values) ?? '',
    linePath: createLinePath(values) ?? '',
  };
}
