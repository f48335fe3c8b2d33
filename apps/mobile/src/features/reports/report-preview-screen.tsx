import type { Report } from '@pet-records/domain/reports/report-model';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { goBack } from '../../shared/navigation/routes';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { Button, IconButton } from '../../ui/button';
import { HStack, layoutStyles } from '../../ui/layout';
import { BackHeader, Screen } from '../../ui/screen';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { CapturedPage } from './preview/captured-page';
import { PageList } from './preview/page-list';
import { ReportOptionsSheet } from './report-options-sheet';
import { useReportOutput } from './use-report-output';
import { useRouteReport } from './use-route-report';

function ReportPreview({ report }: { report: Report }): ReactNode {
  const styles = useStyles();
  const { runningAction, capture, pdfLabel, printReport, exportPdf, sharePageImage } =
    useReportOutput(report);
  return (
    <>
      <View style={styles.pages}>
        {capture && <CapturedPage report={report} {...capture} />}
        <PageList report={report} busyPageIndex={capture?.pageIndex} onSharePage={sharePageImage} />
      </View>
      <View style={styles.actionBar}>
        <HStack gap="md" style={[layoutStyles.content, layoutStyles.wrap]}>
          <Button
            variant="tonal"
            icon={FileDown}
            label={pdfLabel}
            isBusy={runningAction === 'pdf'}
            onPress={exportPdf}
            style={styles.action}
          />
          <Button
            icon={Printer}
            label="Print"
            isBusy={runningAction === 'print'}
            onPress={printReport}
            style={styles.action}
          />
        </HStack>
      </View>
    </>
  );
}

export function ReportPreviewScreen(): ReactNode {
  const { request, report } = useRouteReport();
  const [isEditingOptions, setIsEditingOptions] = useState(false);
  if (!report) return <NotFoundScreen />;
  return (
    <Screen>
      <BackHeader title="Print preview" onBack={goBack}>
        <IconButton
          icon={SlidersHorizontal}
          label="Report options"
          onPress={() => setIsEditingOptions(true)}
        />
      </BackHeader>
      {/* The key returns the list to its first page when the request changes. */}
      <ReportPreview key={JSON.stringify(request)} report={report} />
      {isEditingOptions && (
        <ReportOptionsSheet request={request} onClose={() => setIsEditingOptions(false)} />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  pages: { flex: 1, overflow: 'hidden' },
  actionBar: { paddingVertical: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
  action: { flexGrow: 1, minWidth: '40%' },
}));
