import { useId } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { colors, opacities, spacing, textStyles } from '../../design/tokens';
import { useFormatter } from '../../hooks/useFormatter';
import { CHART_HEIGHT, PLOT_MARGINS, type ChartGeometry } from './chartGeometry';

const LINE_WIDTH = 2.5;
const MARKER_RADIUS = 5;
const LABEL_PROPS = {
  fill: colors.textTertiary,
  fontFamily: textStyles.footnote.fontFamily,
  fontSize: textStyles.footnote.fontSize,
};

interface Props {
  geometry: ChartGeometry;
  /** One for each value. Every second one is drawn. */
  xLabels: readonly string[];
  selectedIndex: number;
}

export function ChartPlot({ geometry, xLabels, selectedIndex }: Props) {
  const { formatNumber } = useFormatter();
  const gradientId = useId();
  const { width, xScale, yScale } = geometry;
  const markerX = xScale(selectedIndex);
  const markerY = yScale(geometry.values[selectedIndex] ?? 0);

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
          <Stop offset={0} stopColor={colors.accent} stopOpacity={opacities.border} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {geometry.yTicks.map(tick => (
        <G key={tick}>
          <Line
            x1={PLOT_MARGINS.left}
            x2={width}
            y1={yScale(tick)}
            y2={yScale(tick)}
            stroke={colors.border}
          />
          <Text {...LABEL_PROPS} x={0} y={yScale(tick) + spacing.xs}>
            {formatNumber(tick)}
          </Text>
        </G>
      ))}
      {xLabels.map(
        (label, index) =>
          index % 2 === 0 && (
            <Text
              key={index}
              {...LABEL_PROPS}
              x={xScale(index)}
              y={CHART_HEIGHT - spacing.xs}
              textAnchor={index === xLabels.length - 1 ? 'end' : 'middle'}
            >
              {label}
            </Text>
          ),
      )}
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
      />
      <Line
        x1={markerX}
        x2={markerX}
        y1={markerY}
        y2={yScale(0)}
        stroke={colors.textSecondary}
        strokeDasharray="3 3"
      />
      <Circle
        cx={markerX}
        cy={markerY}
        r={MARKER_RADIUS}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={LINE_WIDTH}
      />
    </Svg>
  );
}
