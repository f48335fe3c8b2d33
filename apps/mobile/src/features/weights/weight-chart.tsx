import { findNearestPointIndex, layoutLineChart } from '@pet-records/domain/charts/line-chart';
import { joinParts } from '@pet-records/domain/formatting/text';
import type { Row } from '@pet-records/domain/tables/tables';
import { createWeightSeries } from '@pet-records/domain/weights/weight-series';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { ChartTooltip } from '../../ui/charts/chart-tooltip';
import { LineChart } from '../../ui/charts/line-chart';
import { CONTENT_MAX_WIDTH, SPACING } from '../../ui/tokens';
import { useFontScale } from '../../ui/use-font-scale';

const CHART_HEIGHT = 170;
const TOOLTIP_HEIGHT = 24;
/** The screen's margins, and the card's padding and border. */
const HORIZONTAL_INSETS = 2 * (SPACING.lg + SPACING.lg + 1);
const LABEL_FONT_SIZE = 12;
/** Larger labels would leave no room for the line. */
const MAX_FONT_SCALE = 1.5;

/** `weights` are newest first. The newest is selected until the user taps another. */
export function WeightChart({ weights }: { weights: readonly Row<'weights'>[] }): ReactNode {
  const formatter = useFormatter();
  const fontSize = LABEL_FONT_SIZE * Math.min(useFontScale(), MAX_FONT_SCALE);
  const columnWidth = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH);
  // Estimated until `onLayout`, so that the first frame has a chart.
  const [width, setWidth] = useState(columnWidth - HORIZONTAL_INSETS);
  const [selection, setSelection] = useState({ weights, pointIndex: weights.length - 1 });
  const series = useMemo(() => createWeightSeries(weights, formatter), [weights, formatter]);
  const geometry = useMemo(
    () =>
      series && width > 0
        ? layoutLineChart(series, { width, height: CHART_HEIGHT, fontSize }, formatter)
        : null,
    [series, width, fontSize, formatter],
  );

  const pointIndex = selection.weights === weights ? selection.pointIndex : weights.length - 1;
  const point = geometry?.points[pointIndex];
  const weight = weights.at(-1 - pointIndex);
  return (
    <View style={styles.container} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {series && geometry && point && weight && (
        <>
          <ChartTooltip
            text={joinParts(
              formatter.formatDate(weight.date),
              formatter.formatWeight(weight.valueKg),
            )}
            fraction={point.x / width}
          />
          <LineChart
            description={series.description}
            geometry={geometry}
            selectedPoint={point}
            onPress={(location) =>
              setSelection({
                weights,
                pointIndex: findNearestPointIndex(geometry.points, location),
              })
            }
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { minHeight: CHART_HEIGHT + TOOLTIP_HEIGHT } });
