import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectToday } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPets } from '../../store/pets/pet-selectors';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ChartBar, FileText } from '../../ui/icons';
import { layoutStyles } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { LargeHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { EmptyState } from '../../ui/status-views';
import { SPACING } from '../../ui/tokens';
import { ReportFields } from './report-fields';
import { parseReportRequest } from './report-request';
import { useReportForm } from './use-report-form';

function ReportsContent(): ReactNode {
  const { formatMessage } = useFormatter();
  const today = useAppSelector(selectToday);
  const form = useReportForm(parseReportRequest({}, today), (params) =>
    router.navigate({ pathname: '/reports/preview', params }),
  );
  return (
    <>
      <ScrollContent gap="lg">
        <ReportFields form={form} />
        <CardRows>
          <ListRow
            leading={<Icon source={ChartBar} color="primary" />}
            title={formatMessage('costs.allPetsTitle')}
            subtitle={formatMessage('reports.screen.allCostsHint')}
            hasChevron
            onPress={() => router.navigate('/costs')}
          />
        </CardRows>
      </ScrollContent>
      <View style={[layoutStyles.content, styles.footer]}>
        <Button
          icon={FileText}
          label={formatMessage('reports.screen.preview')}
          onPress={form.submitForm}
        />
      </View>
    </>
  );
}

export function ReportsScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const hasPets = useAppSelector((state) => selectPets(state).length > 0);
  return (
    <Screen>
      <LargeHeader title={formatMessage('reports.screen.title')} />
      {hasPets ? (
        <ReportsContent />
      ) : (
        <EmptyState
          icon={FileText}
          title={formatMessage('reports.screen.emptyTitle')}
          message={formatMessage('reports.screen.emptyMessage')}
        >
          <Button
            label={formatMessage('reports.screen.addPet')}
            onPress={() => router.navigate('/pets/new')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: SPACING.sm } });
