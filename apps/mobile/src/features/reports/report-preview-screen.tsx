import type { Report } from '@pet-records/domain/reports/report-model';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ActionStatus } from '../../shared/actions/action-status';
import { goBack } from '../../shared/navigation/routes';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { useFormatter } from '../../store/hooks';
import { Button, IconButton } from '../../ui/button';
import { FileDown, Printer, SlidersHorizontal, TriangleAlert } from '../../ui/icons';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { BackHeader, Screen } from '../../ui/screen';
import { EmptyState, LoadingState } from '../../ui/status-views';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { CapturedPage } from './preview/captured-page';
import { PageList } from './preview/page-list';
import { ReportOptionsSheet } from './report-options-sheet';
import { useReportOutput } from './use-report-output';
import { type RouteReport, useRouteReport } from './use-route-report';

function ReportPreview({ report, isOutdated }: { report: Report; isOutdated: boolean }): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  const { action, runningOutput, capture, pdfLabel, printReport, exportPdf, sharePageImage } =
    useReportOutput(report);
  return (
    <>
      <View style={styles.pages}>
        {capture && <CapturedPage report={report} {...capture} />}
        <PageList report={report} busyPageIndex={capture?.pageIndex} onSharePage={sharePageImage} />
      </View>
      <View style={styles.actionBar}>
        <VStack gap="md" style={layoutStyles.content}>
          <ActionStatus action={action} />
          <HStack gap="md" style={layoutStyles.wrap}>
            <Button
              variant="tonal"
              icon={FileDown}
              label={pdfLabel}
              isBusy={isOutdated || runningOutput === 'pdf'}
              onPress={exportPdf}
              style={styles.action}
            />
            <Button
              icon={Printer}
              label={formatMessage('reports.preview.print')}
              isBusy={isOutdated || runningOutput === 'print'}
              onPress={printReport}
              style={styles.action}
            />
          </HStack>
        </VStack>
      </View>
    </>
  );
}

function ReportContent({ report, action, retry }: RouteReport): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  if (action.errorMessage) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title={formatMessage('reports.preview.failedTitle')}
        message={action.errorMessage}
      >
        <Button label={formatMessage('common.tryAgain')} onPress={retry} />
      </EmptyState>
    );
  }
  if (report) return <ReportPreview report={report} isOutdated={action.progress !== undefined} />;
  if (!action.progress) return <LoadingState label={formatMessage('reports.preview.creating')} />;
  return (
    <View style={[layoutStyles.content, styles.progress]}>
      <ActionStatus action={{ ...action, cancelAction: goBack }} />
    </View>
  );
}

export function ReportPreviewScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const routeReport = useRouteReport();
  const [isEditingOptions, setIsEditingOptions] = useState(false);
  if (!routeReport.hasPets) return <NotFoundScreen />;
  return (
    <Screen>
      <BackHeader title={formatMessage('reports.preview.title')} onBack={goBack}>
        <IconButton
          icon={SlidersHorizontal}
          label={formatMessage('reports.preview.options')}
          onPress={() => setIsEditingOptions(true)}
        />
      </BackHeader>
      <ReportContent {...routeReport} />
      {isEditingOptions && (
        <ReportOptionsSheet
          request={routeReport.request}
          onClose={() => setIsEditingOptions(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  pages: { flex: 1, overflow: 'hidden' },
  progress: { flex: 1, justifyContent: 'center' },
  actionBar: { paddingVertical: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
  action: { flexGrow: 1, minWidth: '40%' },
}));
