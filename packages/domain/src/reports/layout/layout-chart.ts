import { formatChartCaption } from '../../charts/annotations';
import type { ChartGeometry, ChartSize } from '../../charts/chart-model';
import { layoutCountChart } from '../../charts/count-chart';
import { layoutLineChart } from '../../charts/line-chart';
import type { Formatter } from '../../formatting/formatter';
import type { ChartBlock } from '../report-model';
import { CHART_HEIGHT, SMALL_FONT_SIZE } from './metrics';

/** A chart grows by this factor if its labels need more rows. */
const CROWDED_HEIGHT_RATIO = 1.25;

export function getPrintedChartSize(width: number): ChartSize {
  return { width, height: CHART_HEIGHT, fontSize: SMALL_FONT_SIZE };
}

/** `caption` names the treatment changes whose label has no room in the chart. */
export function layoutReportChart(
  series: ChartBlock['series'],
  size: ChartSize,
  formatter: Formatter,
): { geometry: ChartGeometry; caption: string } {
  const layoutChart = (height: number): ChartGeometry =>
    'buckets' in series
      ? layoutCountChart(series, { ...size, height }, formatter)
      : layoutLineChart(series, { ...size, height }, formatter);
  let geometry = layoutChart(size.height);
  if (geometry.unlabeledAnnotations.length > 0) {
    geometry = layoutChart(size.height * CROWDED_HEIGHT_RATIO);
  }
  return { geometry, caption: formatChartCaption(geometry, formatter) };
}
