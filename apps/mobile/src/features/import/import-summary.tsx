import { FREE_PET_LIMIT } from '@pet-records/domain/billing/entitlement';
import {
  DIFFERENCE_POLICIES,
  type SheetOutcome,
} from '@pet-records/domain/spreadsheets/planning/import-plan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { CardRows } from '../../ui/card';
import { SelectInput } from '../../ui/inputs/select-input';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { describeRow } from './describe-row';
import type { PreviewProps } from './preview-props';

const SAMPLE_ROW_COUNT = 3;

export function ImportSummary({
  flow,
  preview: { plan, includedSheets },
}: PreviewProps): ReactNode {
  const { formatMessage, formatNumber } = useFormatter();
  const sumOutcomes = (getCount: (outcome: SheetOutcome) => number): number =>
    plan.outcomes.reduce((sum, outcome) => sum + getCount(outcome), 0);
  const differingCount = sumOutcomes(({ differences }) => differences.length);
  const overLimitCount = sumOutcomes((outcome) => outcome.overLimitCount);
  const unreadableRows = includedSheets.flatMap(({ parsed }) =>
    parsed.issues.filter(({ isRowKept }) => !isRowKept),
  );
  const addedRows = plan.outcomes
    .filter(({ table }) => table !== 'lookupItems')
    .map(({ table, addedCount }) => [`tables.${table}.title`, addedCount] as const);
  const countRows = [
    ...addedRows,
    ['spreadsheets.summary.newItems', plan.newRows.lookupItems?.length ?? 0],
    ['spreadsheets.summary.duplicates', sumOutcomes(({ duplicateCount }) => duplicateCount)],
    ['spreadsheets.summary.differing', differingCount],
    [
      'spreadsheets.summary.leftOut',
      unreadableRows.length + sumOutcomes(({ issues }) => issues.length),
    ],
  ] as const;
  return (
    <>
      <SectionHeading title={formatMessage('spreadsheets.summary.heading')} />
      <VStack gap="md">
        <CardRows>
          {sumOutcomes(({ addedCount }) => addedCount) === 0 && (
            <ListRow title={formatMessage('spreadsheets.summary.nothingNew')} />
          )}
          {countRows
            .filter(([, count]) => count > 0)
            .map(([key, count], index) => (
              <ListRow key={index} title={formatMessage(key)} value={formatNumber(count)} />
            ))}
        </CardRows>
        {differingCount > 0 && (
          <SelectInput
            label={formatMessage('spreadsheets.options.differencePolicy')}
            options={DIFFERENCE_POLICIES.map((value) => ({
              value,
              label: formatMessage(`spreadsheets.options.differencePolicies.${value}`),
            }))}
            value={flow.choices.differencePolicy ?? 'keep'}
            onChange={(differencePolicy) => flow.changeChoices({ differencePolicy })}
          />
        )}
        {overLimitCount > 0 && (
          <Banner
            tone="warning"
            message={formatMessage('spreadsheets.notices.overLimit', {
              max: FREE_PET_LIMIT,
              count: overLimitCount,
            })}
            action={{
              label: formatMessage('spreadsheets.notices.seePlans'),
              onPress: () => router.navigate('/subscriptions'),
            }}
          />
        )}
      </VStack>
    </>
  );
}

export function SampleRows({ preview }: Pick<PreviewProps, 'preview'>): ReactNode {
  const formatter = useFormatter();
  const parsed = preview.selectedSheet?.parsed;
  if (!parsed?.rows.length || parsed.table === 'householdSettings') return null;
  return (
    <>
      <SectionHeading title={formatter.formatMessage('spreadsheets.summary.sampleHeading')} />
      <CardRows>
        {parsed.rows.slice(0, SAMPLE_ROW_COUNT).map((row, index) => (
          <ListRow key={index} {...describeRow(parsed.table, row, formatter)} />
        ))}
      </CardRows>
    </>
  );
}
