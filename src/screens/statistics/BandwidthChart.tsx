import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacing } from '../../design/tokens';
import type { BandwidthPoint } from '../../domain/bandwidthSeries';
import type { StatisticsWindow } from '../../domain/metrics';
import { useFormatter } from '../../hooks/useFormatter';
import { CHART_HEIGHT, createChartGeometry } from './chartGeometry';
import { ChartPlot } from './ChartPlot';

interface Props {
  title: ReactNode;
  /** At least two points. */
  points: readonly BandwidthPoint[];
  window: StatisticsWindow;
}

/** The chart with its readout. The highest point is selected until a touch selects another. */
export function BandwidthChart({ title, points, window }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(-1);

  const highest = points.reduce((max, point) =>
    point.bitsPerSecond > max.bitsPerSecond ? point : max,
  );
  const selected = points[touchedIndex] ?? highest;
  const bandwidths = points.map(point => point.bitsPerSecond);
  const { unit, divisor } = formatter.getBandwidthQuantity(highest.bitsPerSecond);
  const geometry = createChartGeometry(
    bandwidths.map(bitsPerSecond => bitsPerSecond / divisor),
    width,
  );

  const formatAxisTime = window === '24h' ? formatter.formatClockTime : formatter.formatDayAndMonth;
  const formatPeriod = (point: BandwidthPoint) =>
    `${formatAxisTime(point.startMs)}–${formatAxisTime(point.endMs)}`;
  const summary = t('statistics.chartSummary', {
    highest: formatter.formatBandwidth(highest.bitsPerSecond),
    period: formatPeriod(highest),
    lowest: formatter.formatBandwidth(Math.min(...bandwidths)),
    latest: formatter.formatBandwidth(bandwidths.at(-1) ?? 0),
  });

  function selectNearestPoint(event: GestureResponderEvent) {
    setTouchedIndex(Math.round(geometry.xScale.invert(event.nativeEvent.locationX)));
  }

  return (
    <>
      <View style={styles.header}>
        {title}
        <AppText testID="chart-readout" variant="caption" color="textTertiary">
          {`${formatPeriod(selected)} · `}
          <AppText variant="captionMedium" color="accent">
            {formatter.formatBandwidth(selected.bitsPerSecond)}
          </AppText>
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearestPoint}
        onResponderMove={selectNearestPoint}
        style={styles.plot}
      >
        {width > 0 && (
          <ChartPlot
            geometry={geometry}
            xLabels={points.map(point => formatAxisTime(point.startMs))}
            selectedIndex={points.indexOf(selected)}
          />
        )}
      </View>
      <AppText variant="footnote" color="textTertiary">
        {t('statistics.chartNote', {
          unit,
          duration: formatter.formatTimeSpan(selected.endMs - selected.startMs),
        })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // Touch coordinates are relative to the touched view, so the SVG's children must not be targets.
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
