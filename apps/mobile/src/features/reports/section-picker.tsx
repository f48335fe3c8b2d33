import { REPORT_SECTIONS, type ReportSection } from '@pet-records/domain/reports/create-report';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wallet from 'lucide-react-native/icons/wallet';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconSource } from '../../ui/icon';
import { FieldFrame } from '../../ui/inputs/field-frame';
import { layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFontScale } from '../../ui/use-font-scale';

/** The window width at which the longest label fits half a row, at the default text size. */
const TWO_COLUMN_MIN_WIDTH = 320;

const SECTION_TILES: Record<ReportSection, { label: string; icon: IconSource; hint: string }> = {
  vetSummary: {
    label: 'Vet summary',
    icon: Stethoscope,
    hint: 'Alerts, treatments, weight and recent history.',
  },
  sitterSheet: {
    label: 'Sitter sheet',
    icon: ClipboardCheck,
    hint: 'Care instructions and a checkbox for each dose.',
  },
  events: { label: 'Events', icon: NotebookPen, hint: 'Every event, with its details and cost.' },
  appointments: {
    label: 'Appointments',
    icon: CalendarClock,
    hint: 'Every appointment, with its location and cost.',
  },
  health: { label: 'Health', icon: HeartPulse, hint: 'Every health entry, and the dose history.' },
  training: { label: 'Training', icon: GraduationCap, hint: 'Ratings, scores and comments.' },
  weights: { label: 'Weights', icon: Weight, hint: 'The chart, and every weight with its change.' },
  costs: { label: 'Costs', icon: Wallet, hint: 'Totals by type, and every cost.' },
};

interface SectionPickerProps {
  value: ReportSection;
  onChange: (section: ReportSection) => void;
}

export function SectionPicker({ value, onChange }: SectionPickerProps): ReactNode {
  const styles = useStyles();
  const isSingleColumn = useWindowDimensions().width / useFontScale() < TWO_COLUMN_MIN_WIDTH;
  const flexBasis = isSingleColumn ? '100%' : '40%';
  return (
    <FieldFrame label="Report" hint={SECTION_TILES[value].hint}>
      <View role="radiogroup" aria-label="Report" style={styles.grid}>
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
              <Icon
                source={SECTION_TILES[section].icon}
                color={isSelected ? 'onPrimary' : 'primary'}
              />
              <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {SECTION_TILES[section].label}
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
