import { FREE_PET_LIMIT } from '@pet-records/domain/billing/entitlement';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import type { ImportPreview } from '../../store/spreadsheets/import-csv';
import { Banner } from '../../ui/banner';
import { CardRows } from '../../ui/card';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { describeRow } from './describe-row';

const SAMPLE_ROW_COUNT = 3;

export function ImportSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const formatter = useFormatter();
  const { counts, rowErrors } = preview;
  const { table, rows } = preview.parsed;
  const summaryRows = [
    {
      title: `New ${useFormatter().formatMessage(`tables.${table}.title`).toLowerCase()}`,
      count: counts.addedCount,
    },
    {
      title: table === 'pets' ? 'New species and groups' : 'New types',
      count: counts.createdTypeCount,
    },
    { title: 'Already saved, so skipped', count: counts.duplicateCount },
    { title: 'Left out, listed below', count: rowErrors.length },
  ].filter(({ count }, index) => index === 0 || count > 0);
  return (
    <>
      <SectionHeading title="Summary" />
      <VStack gap="md">
        <CardRows>
          {summaryRows.map(({ title, count }) => (
            <ListRow key={title} title={title} value={formatter.formatNumber(count)} />
          ))}
        </CardRows>
        {counts.overLimitCount > 0 && (
          <Banner
            tone="warning"
            message={`The free plan holds ${FREE_PET_LIMIT} pets, so ${formatter.formatCount(counts.overLimitCount, 'pet')} will be left out.`}
            action={{ label: 'See plans', onPress: () => router.navigate('/subscriptions') }}
          />
        )}
      </VStack>
      {rows.length > 0 && <SectionHeading title="How the first rows read" />}
      <CardRows>
        {rows.slice(0, SAMPLE_ROW_COUNT).map((row, index) => (
          <ListRow key={index} {...describeRow(row, formatter)} />
        ))}
      </CardRows>
    </>
  );
}
