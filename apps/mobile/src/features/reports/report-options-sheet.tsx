import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/overlays/sheet';
import { ReportFields } from './report-fields';
import type { ReportRequest } from './report-request';
import { useReportForm } from './use-report-form';

export function ReportOptionsSheet({
  request,
  onClose,
}: {
  request: ReportRequest;
  onClose: () => void;
}): ReactNode {
  const { formatMessage } = useFormatter();
  const form = useReportForm(request, (parameters) => {
    router.setParams(parameters);
    onClose();
  });
  return (
    <Sheet
      title={formatMessage('reports.preview.options')}
      onClose={onClose}
      footer={<Button label={formatMessage('reports.preview.update')} onPress={form.submitForm} />}
    >
      <ReportFields form={form} />
    </Sheet>
  );
}
