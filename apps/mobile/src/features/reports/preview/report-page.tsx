import { formatPageNumber } from '@pet-records/domain/reports/page-text';
import type { Report } from '@pet-records/domain/reports/report-model';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HStack, layoutStyles, VStack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ThemeProvider } from '../../../ui/theme';
import { LIGHT_COLORS, SPACING } from '../../../ui/tokens';
import { BlockView } from './block-view';

interface ReportPageProps {
  report: Report;
  pageIndex: number;
  width: number;
  margin: number;
}

/** Dark on white in both themes, as on paper. It grows to fit its content. */
export const ReportPage = memo(function ReportPage({
  report,
  pageIndex,
  width,
  margin,
}: ReportPageProps): ReactNode {
  const minHeight = Math.round((width * report.paper.height) / report.paper.width);
  return (
    <ThemeProvider themeName="light">
      <VStack gap="lg" style={[styles.page, { width, minHeight, padding: margin }]}>
        {report.pages[pageIndex]?.map((block, index) => (
          <BlockView
            key={index}
            block={block}
            formatter={report.formatter}
            width={width - 2 * margin}
          />
        ))}
        <HStack style={styles.footer}>
          <Text variant="caption" color="textMuted" style={layoutStyles.shrink}>
            {report.footer}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatPageNumber(report, pageIndex)}
          </Text>
        </HStack>
      </VStack>
    </ThemeProvider>
  );
});

const styles = StyleSheet.create({
  page: { backgroundColor: LIGHT_COLORS.surface },
  footer: {
    marginTop: 'auto',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
