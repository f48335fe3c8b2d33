import { estimateTextWidth } from '@pet-records/domain/charts/chart-model';
import { REPORT_SECTIONS, type ReportSection } from '@pet-records/domain/reports/report-sections';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { Icon, type IconSource } from '../../ui/icon';
import {
  Activity,
  CalendarClock,
  ClipboardCheck,
  GraduationCap,
  HeartPulse,
  NotebookPen,
  Stethoscope,
  Syringe,
  Wallet,
  Weight,
} from '../../ui/icons';
import { FieldFrame } from '../../ui/inputs/field-frame';
import { layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFontScale } from '../../ui/use-font-scale';

/** What half a row needs besides a label: the screen's margin, the gap, the icon and its padding. */
const TILE_FRAME_WIDTH = 58;
const LABEL_FONT_SIZE = 14;

const SECTION_ICONS: Record<ReportSection, IconSource> = {
  vetSummary: Stethoscope,
  sitterSheet: ClipboardCheck,
  vaccinationRecord: Syringe,
  observations: Activity,
  events: NotebookPen,
  appointments: CalendarClock,
  health: HeartPulse,
  training: GraduationCap,
  weights: Weight,
  costs: Wallet,
};

interface SectionPickerProps {
  value: ReportSection;
  onChange: (section: ReportSection) => void;
}

export function SectionPicker({ value, onChange }: SectionPickerProps): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  const label = formatMessage('reports.form.section');
  const formatTileLabel = (section: ReportSection): string =>
    formatMessage(`reports.sections.${section}.label`);
  const fontSize = LABEL_FONT_SIZE * useFontScale();
  const maxWordWidth = useWindowDimensions().width / 2 - TILE_FRAME_WIDTH;
  const isSingleColumn = REPORT_SECTIONS.flatMap((section) =>
    formatTileLabel(section).split(/[ -]/),
  ).some((word) => estimateTextWidth(word, fontSize) > maxWordWidth);
  const flexBasis = isSingleColumn ? '100%' : '40%';
  return (
    <FieldFrame label={label} hint={formatMessage(`reports.sections.${value}.hint`)}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {REPORT_SECTIONS.map((section) => {
          const isSelected = section === value;
          return (
            <Touchable
              key={section}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(section)}
              style={[
                layoutStyles.row,
                styles.tile,
                { flexBasis },
                isSelected && styles.selectedTile,
              ]}
            >
              <Icon source={SECTION_ICONS[section]} color={isSelected ? 'onPrimary' : 'primary'} />
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'text'}
                style={layoutStyles.shrink}
              >
                {formatTileLabel(section)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
  },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: 2,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
