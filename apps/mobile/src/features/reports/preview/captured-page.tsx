import type { Report } from '@pet-records/domain/reports/report-model';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageCapture } from '../use-report-output';
import { ReportPage } from './report-page';

/** Gives the preview's text about the size, relative to the page, that text has on paper. */
const PIXELS_PER_POINT = 1.45;

/** One page at the paper's proportions, mounted beneath the preview while its image is made. */
export function CapturedPage({
  report,
  pageIndex,
  onReady,
}: PageCapture & { report: Report }): ReactNode {
  const viewRef = useRef<View>(null);
  const { width, margin } = report.paper;
  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      // A layout event can precede the mounting of the native views by one frame.
      onLayout={() => requestAnimationFrame(() => viewRef.current && onReady(viewRef.current))}
      style={styles.page}
    >
      <ReportPage
        report={report}
        pageIndex={pageIndex}
        width={Math.round(width * PIXELS_PER_POINT)}
        margin={Math.round(margin * PIXELS_PER_POINT)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, left: 0, backgroundColor: 'white' },
});
