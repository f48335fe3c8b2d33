import { router } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { selectToday } from '../../store/household/household-time';
import { useAppSelector } from '../../store/hooks';
import { selectPets } from '../../store/pets/pet-selectors';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { LargeHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { EmptyState } from '../../ui/status-views';
import { ReportFields } from './report-fields';
import { parseReportRequest } from './report-request';
import { useReportForm } from './use-report-form';

function ReportsContent(): ReactNode {
  const today = useAppSelector(selectToday);
  const form = useReportForm(parseReportRequest({}, today), (params) =>
    router.navigate({ pathname: '/reports/preview', params }),
  );
  return (
    <ScrollContent gap="lg">
      <ReportFields form={form} />
      <Button icon={FileText} label="Preview report" onPress={form.submitForm} />
      <CardRows>
        <ListRow
          leading={<Icon source={ChartBar} color="primary" />}
          title="Costs for all pets"
          subtitle="Totals by type and by pet"
          hasChevron
          onPress={() => router.navigate('/costs')}
        />
      </CardRows>
    </ScrollContent>
  );
}

export function ReportsScreen(): ReactNode {
  const hasPets = useAppSelector((state) => selectPets(state).length > 0);
  return (
    <Screen>
      <LargeHeader title="Reports" />
      {hasPets ? (
        <ReportsContent />
      ) : (
        <EmptyState
          icon={FileText}
          title="No reports yet"
          message="Add a pet, then print or share its records for a vet or a sitter."
        >
          <Button label="Add pet" onPress={() => router.navigate('/pets/new')} />
        </EmptyState>
      )}
    </Screen>
  );
}
