import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import { joinParts, truncateText } from '@pet-records/domain/formatting/text';
import { formatDoseAmount } from '@pet-records/domain/treatments/dose-amounts';
import { isDueSoon } from '@pet-records/domain/treatments/dose-warnings';
import { type Dose, getDoseAmount } from '@pet-records/domain/treatments/doses';
import { getTreatmentName } from '@pet-records/domain/treatments/prescription-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime, selectToday } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { useIsStackedLayout } from '../../ui/breakpoints';
import { Box } from '../../ui/host/host-components';
import { Icon } from '../../ui/icon';
import { RowIcon } from '../../ui/icon-circle';
import { EllipsisVertical } from '../../ui/icons';
import { HStack, layoutStyles } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { getTypeIcon } from '../lookups/type-icons';
import { PetAvatar } from '../pets/pet-avatar';
import { getDoseReference, useDoseActions } from './dose-actions-context';
import { DoseMark, DoseRing } from './dose-ring';
import { DoseSubtitle, type DoseSubtitleProps } from './dose-subtitle';

export const DOSE_AVATAR_SIZE = 40;
/** A longer name would push the amount out of the title's lines. */
const MAX_NAME_LENGTH = 36;

export interface DoseRowProps
  extends DoseSubtitleProps, Partial<Pick<ListRowProps, 'title' | 'leading' | 'onPress'>> {}

/** A list row whose `children`, its controls, wrap below it on a narrow screen or with large text. */
export function ControlledRow({
  children,
  ...rowProps
}: ListRowProps & { children: ReactNode }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <HStack style={layoutStyles.wrap}>
      <Box style={[styles.content, isStacked && styles.stackedContent]}>
        <ListRow {...rowProps} {...(isStacked && { leading: null })} />
      </Box>
      <HStack style={styles.controls}>{children}</HStack>
    </HStack>
  );
}

/** "Insulin · 3 units", with a long name shortened. */
export function useDoseTitle(dose: Dose): string {
  const formatter = useFormatter();
  const name = getTreatmentName(dose.treatment, dose.phase, useAppSelector(selectLookupIndex));
  const amount = getDoseAmount(dose);
  return joinParts(
    truncateText(name, MAX_NAME_LENGTH),
    // A line break must not separate the number from its unit.
    amount && formatDoseAmount(amount, formatter).replace(' ', '\u00A0'),
  );
}

/**
 * A dose with the controls that mark it. By default it has the dose's name and amount, the icon of
 * its type or with `showsPet` the pet, and opens the dose's sheet. Requires a `DoseActionsProvider`.
 */
export function DoseRow({ dose, showsPet, dueText, ...rowProps }: DoseRowProps): ReactNode {
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const { openSheet } = useDoseActions();
  const title = useDoseTitle(dose);
  const { pet, entry } = dose.treatment;
  const [log] = dose.logs;
  const hasRing = useAppSelector((state) => !log && isDueSoon(dose, selectLocalTime(state)));
  const description = `${title}, ${pet.name}, ${formatDayAndTime(dose.start, today, formatter)}`;
  const openDetails = (): void => openSheet({ ...getDoseReference(dose), log });

  return (
    <ControlledRow
      title={title}
      subtitle={<DoseSubtitle dose={dose} showsPet={showsPet} dueText={dueText} />}
      leading={
        showsPet ? (
          <PetAvatar pet={pet} size={DOSE_AVATAR_SIZE} />
        ) : (
          <RowIcon icon={getTypeIcon('healthType', entry.typeId)} />
        )
      }
      onPress={openDetails}
      {...rowProps}
    >
      {hasRing && <DoseRing doses={[dose]} description={description} />}
      <Touchable
        aria-label={formatter.formatMessage(log ? 'doses.changeDetails' : 'doses.addDetails', {
          dose: description,
        })}
        onPress={openDetails}
        style={layoutStyles.row}
      >
        {log && <DoseMark isGiven={log.status === 'done'} />}
        <Box style={styles.menuIcon}>
          <Icon source={EllipsisVertical} color="textMuted" />
        </Box>
      </Touchable>
    </ControlledRow>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1, flexBasis: '58%' },
  stackedContent: { flexBasis: '100%' },
  controls: { marginLeft: 'auto', marginRight: -SPACING.lg, paddingVertical: SPACING.xs },
  menuIcon: { paddingHorizontal: SPACING.md },
});
