import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { layoutReportChart } from '@pet-records/domain/reports/layout/layout-chart';
import type {
  ChartBlock,
  IdentityBlock,
  ReportBlock,
} from '@pet-records/domain/reports/report-model';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chart } from '../../../ui/charts/chart';
import { LabeledValue } from '../../../ui/labeled-value';
import { HStack, layoutStyles, VStack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { TableView } from './table-view';

const CHART_SIZE = { height: 170, fontSize: 12 };

interface BlockViewProps<Block> {
  block: Block;
  width: number;
  /** The report's, which can be in another language than the app's. */
  formatter: Formatter;
}

function IdentityView({ block }: { block: IdentityBlock }): ReactNode {
  const styles = useStyles();
  return (
    <VStack gap="sm">
      <HStack style={styles.header}>
        <Text variant="strong" color="primary" style={layoutStyles.shrink}>
          {block.title}
        </Text>
        <Text variant="caption" color="textMuted" style={layoutStyles.shrink}>
          {block.period}
        </Text>
      </HStack>
      <View>
        <Text variant="title" headingLevel={2}>
          {block.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {block.description}
        </Text>
      </View>
      <View style={styles.facts}>
        {block.facts.map(({ label, value }) => (
          <View key={label} style={styles.fact}>
            <LabeledValue label={label} value={value} variant="label" />
          </View>
        ))}
      </View>
    </VStack>
  );
}

function ChartView({ block: { series }, width, formatter }: BlockViewProps<ChartBlock>): ReactNode {
  const { geometry, caption } = layoutReportChart(series, { ...CHART_SIZE, width }, formatter);
  return (
    <>
      <Chart description={series.description} geometry={geometry} />
      {caption !== '' && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </>
  );
}

export function BlockView({ block, width, formatter }: BlockViewProps<ReportBlock>): ReactNode {
  const styles = useStyles();
  if (block.kind === 'identity') return <IdentityView block={block} />;
  const isAlert = block.kind === 'note' && block.isAlert;
  return (
    <View style={isAlert && styles.alert}>
      <Text variant="strong" color={isAlert ? 'warning' : 'text'} headingLevel={3}>
        {block.heading}
      </Text>
      {block.kind === 'note' && <Text variant="caption">{block.text}</Text>}
      {block.kind === 'chart' && <ChartView block={block} width={width} formatter={formatter} />}
      {block.kind === 'table' && <TableView table={block} width={width} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 2,
    borderColor: colors.primary,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.sm },
  fact: { flexGrow: 1, flexShrink: 1 },
  alert: {
    padding: SPACING.md,
    borderRadius: RADIUS.small,
    backgroundColor: colors.warningContainer,
  },
}));
