import { getDatePart } from '@pet-records/domain/calendar/calendar-date';
import { toEpochMs } from '@pet-records/domain/calendar/time-zone';
import { joinParts, truncateText } from '@pet-records/domain/formatting/text';
import { findRecentDose } from '@pet-records/domain/treatments/dose-warnings';
import type { Dose } from '@pet-records/domain/treatments/doses';
import { getTreatmentName } from '@pet-records/domain/treatments/prescription-text';
import type { DoseGroup, SectionName } from '@pet-records/domain/upcoming/sections';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DoseRing } from '../../shared/doses/dose-ring';
import { ControlledRow, useDoseTitle } from '../../shared/doses/dose-row';
import { useZoneSuffix } from '../../shared/doses/use-zone-suffix';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { Box } from '../../ui/host/host-components';
import { Icon } from '../../ui/icon';
import { RowIcon } from '../../ui/icon-circle';
import { ChevronDown, ChevronUp, PawPrint, Repeat } from '../../ui/icons';
import { HStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useDueText } from './use-due-text';

const MAX_NAME_COUNT = 4;
const MAX_NAME_LENGTH = 24;

interface FoldProps {
  isExpanded: boolean;
  onToggle: () => void;
}

/** Today's heading also counts the marked doses, and shows them when pressed. */
export function UpcomingHeading({
  section,
  markedDoses,
  isExpanded,
  onToggle,
}: FoldProps & { section: SectionName; markedDoses: readonly Dose[] }): ReactNode {
  const { formatMessage } = useFormatter();
  const heading = (
    <SectionHeading
      title={formatMessage(`upcoming.sections.${section}`)}
      color={section === 'overdue' ? 'error' : undefined}
    />
  );
  if (markedDoses.length === 0) return heading;
  const doneCount = markedDoses.filter(({ state }) => state === 'done').length;
  const skippedCount = markedDoses.length - doneCount;
  return (
    <HStack style={styles.heading}>
      {heading}
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.headingButton}>
        <Text variant="label" color="primary">
          {joinParts(
            doneCount > 0 && formatMessage('upcoming.doneCount', { number: doneCount }),
            skippedCount > 0 && formatMessage('upcoming.skippedCount', { number: skippedCount }),
          )}
        </Text>
      </Touchable>
    </HStack>
  );
}

/** One dose for several pets. Its ring marks those who have not had it. */
export function DoseGroupRow({
  start,
  doses,
  section,
  isExpanded,
  onToggle,
}: FoldProps & DoseGroup & { section: SectionName }): ReactNode {
  const { formatMessage, formatList } = useFormatter();
  const { today, nowMs, timeZone } = useAppSelector(selectLocalTime);
  const dueText = useZoneSuffix()(useDueText(start, section));
  const title = joinParts(
    useDoseTitle(doses[0]),
    formatMessage('tables.pets.count', { count: doses.length }),
  );
  const dueDoses = getDatePart(start) <= today ? doses.filter(({ logs }) => logs.length === 0) : [];
  const doneCount = doses.filter(({ state }) => state === 'done').length;
  const recentlyDosedNames = dueDoses
    .filter((dose) =>
      findRecentDose(dose.treatment, dose, Math.max(nowMs, toEpochMs(start, timeZone)), timeZone),
    )
    .map((dose) => dose.treatment.pet.name);
  const isOverdue = section === 'overdue';
  return (
    <ControlledRow
      title={title}
      subtitle={
        <>
          {joinParts(
            dueText,
            doneCount > 0 &&
              formatMessage('upcoming.groupProgress', { done: doneCount, total: doses.length }),
          )}
          {recentlyDosedNames.length > 0 && (
            <Text
              variant="label"
              color="warning"
            >{`\n${formatMessage('upcoming.groupTooSoon', { pets: formatList(recentlyDosedNames, MAX_NAME_COUNT) })}`}</Text>
          )}
        </>
      }
      leading={<RowIcon icon={PawPrint} />}
      onPress={isOverdue ? undefined : onToggle}
    >
      {dueDoses.length > 0 && <DoseRing doses={dueDoses} description={`${title}, ${dueText}`} />}
      {isOverdue ? (
        <Box style={styles.chevron} />
      ) : (
        <Touchable
          aria-label={formatMessage('upcoming.eachPet', { dose: title })}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.chevron}
        >
          <Icon source={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
        </Touchable>
      )}
    </ControlledRow>
  );
}

export function RoutineRow({
  doses,
  isExpanded,
  onToggle,
}: FoldProps & { doses: readonly Dose[] }): ReactNode {
  const { formatMessage, formatList } = useFormatter();
  const lookupIndex = useAppSelector(selectLookupIndex);
  const treatmentsByPhase = new Map(doses.map(({ phase, treatment }) => [phase, treatment]));
  const names = new Set(
    [...treatmentsByPhase].map(([phase, treatment]) =>
      truncateText(getTreatmentName(treatment, phase, lookupIndex), MAX_NAME_LENGTH),
    ),
  );
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle}>
      <ListRow
        title={formatMessage('upcoming.dailyDoses', { count: doses.length })}
        subtitle={formatList([...names], MAX_NAME_COUNT)}
        leading={<RowIcon icon={Repeat} />}
        trailing={<Icon source={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  headingButton: { maxWidth: '100%', paddingTop: SPACING.sm },
  chevron: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
