import { formatChartCaption } from '@pet-records/domain/charts/annotations';
import type { CountSeries, TimeSeries } from '@pet-records/domain/charts/chart-model';
import { layoutCountChart } from '@pet-records/domain/charts/count-chart';
import { findNearestPointIndex, layoutLineChart } from '@pet-records/domain/charts/line-chart';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { memoizeWeakly } from '@pet-records/domain/utilities/memoize';
import { lruMemoize } from '@reduxjs/toolkit';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { Chart } from '../../ui/charts/chart';
import { ChartTooltip } from '../../ui/charts/chart-tooltip';
import { Text } from '../../ui/text';
import { CONTENT_MAX_WIDTH, SPACING } from '../../ui/tokens';
import { useFontScale } from '../../ui/use-font-scale';

const CHART_HEIGHT = 170;
/** Leaves room for three rows of labels above the data. */
const ANNOTATED_CHART_HEIGHT = 205;
/** The screen's margins, and the card's padding and border. */
const HORIZONTAL_INSETS = 2 * (SPACING.lg + SPACING.lg + 1);
const LABEL_FONT_SIZE = 12;
/** Larger labels would leave no room for the data. */
const MAX_FONT_SCALE = 1.5;

interface PointSelection {
  /** Counts from the oldest sample or bucket. */
  pointIndex: number;
  selectPoint: (pointIndex: number) => void;
}

/** Selects the newest point until the user taps another, and again whenever `items` change. */
export function usePointSelection(items: readonly unknown[]): PointSelection {
  const [selection, setSelection] = useState<{ items: readonly unknown[]; pointIndex: number }>();
  return {
    pointIndex: selection?.items === items ? selection.pointIndex : items.length - 1,
    selectPoint: (pointIndex) => setSelection({ items, pointIndex }),
  };
}

/** The last layout of `series` is kept for as long as `series` is. */
const getGeometryLookup = memoizeWeakly((series: TimeSeries | CountSeries) =>
  lruMemoize((width: number, fontSize: number, formatter: Formatter) => {
    const height = series.annotations.length > 0 ? ANNOTATED_CHART_HEIGHT : CHART_HEIGHT;
    const size = { width, height, fontSize };
    return 'buckets' in series
      ? layoutCountChart(series, size, formatter)
      : layoutLineChart(series, size, formatter);
  }),
);

interface SelectableChartProps {
  series: TimeSeries | CountSeries;
  selection: PointSelection;
  /** Describes the selected point, above it. */
  tooltip?: string;
}

/** A chart that fills the width of a card. */
export function SelectableChart({ series, selection, tooltip }: SelectableChartProps): ReactNode {
  const formatter = useFormatter();
  const fontSize = LABEL_FONT_SIZE * Math.min(useFontScale(), MAX_FONT_SCALE);
  const columnWidth = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH);
  // Estimated until `onLayout`, so that the first frame has a chart.
  const [width, setWidth] = useState(columnWidth - HORIZONTAL_INSETS);
  const geometry = getGeometryLookup(series)(width, fontSize, formatter);

  const point = geometry.points[selection.pointIndex];
  return (
    // In a browser, a screen that another covers can have a width of 0.
    <View onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}>
      {point && tooltip !== undefined && <ChartTooltip text={tooltip} fraction={point.x / width} />}
      <Chart
        description={series.description}
        geometry={geometry}
        selectedPoint={point}
        onPress={(location) =>
          selection.selectPoint(findNearestPointIndex(geometry.points, location))
        }
      />
      {geometry.unlabeledAnnotations.length > 0 && (
        <Text variant="caption" color="warning">
          {formatChartCaption(geometry, formatter)}
        </Text>
      )}
    </View>
  );
}
