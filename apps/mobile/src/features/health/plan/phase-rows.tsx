import type { CalendarDate } from '@pet-records/domain/calendar/calendar-date';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { getFirstLine, joinParts } from '@pet-records/domain/formatting/text';
import type { PhaseSpan } from '@pet-records/domain/treatments/phase-spans';
import { isSuspension } from '@pet-records/domain/treatments/phases';
import { formatPrescription } from '@pet-records/domain/treatments/prescription-text';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectToday } from '../../../store/household/household-time';
import { CardRows } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useConfirm } from '../../../ui/overlays/confirm';
import { StateDot } from '../state-dot';
import { PhaseSheet } from './phase-sheet';
import { usePlanCommands } from './use-plan-commands';

const DOT_SHAPES = {
  past: 'muted',
  current: 'filled',
  planned: 'ring',
  onHold: 'ring',
  replaced: 'muted',
} as const;

function formatSpanDates(
  { state, startDate, endDate }: PhaseSpan,
  today: CalendarDate,
  { formatMessage, formatShortDate }: Formatter,
): string {
  if (state === 'onHold' || state === 'replaced') return formatMessage(`treatments.plan.${state}`);
  const date = formatShortDate(startDate, today);
  if (endDate === startDate) return date;
  if (endDate)
    return formatMessage('time.range', { start: date, end: formatShortDate(endDate, today) });
  return formatMessage(startDate > today ? 'treatments.plan.from' : 'treatments.plan.since', {
    date,
  });
}

interface PhaseRowsProps {
  treatment: Treatment;
  spans: readonly PhaseSpan[];
}

/** A card of phases, each of which opens to be edited or removed. `children` are further rows. */
export function PhaseRows({
  treatment,
  spans,
  children,
}: PropsWithChildren<PhaseRowsProps>): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const today = useAppSelector(selectToday);
  const requestConfirmation = useConfirm();
  const { removePhase } = usePlanCommands(treatment);
  const [openedSpan, setOpenedSpan] = useState<PhaseSpan>();
  const names = new Set(treatment.phases.map((phase) => getFirstLine(phase.prescription.details)));

  async function openSpan(span: PhaseSpan): Promise<void> {
    if (!isSuspension(span.phase)) return setOpenedSpan(span);
    const isConfirmed = await requestConfirmation({
      title: formatMessage('treatments.plan.removal.title'),
      message: formatMessage('treatments.plan.removal.suspension'),
      confirmLabel: formatMessage('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removePhase(span.phase);
  }

  function removeOpenedSpan(): void {
    if (openedSpan) removePhase(openedSpan.phase);
    setOpenedSpan(undefined);
  }

  return (
    <>
      <CardRows>
        {spans.map((span) => {
          const { phase } = span;
          const { id, kind, prescription } = phase;
          return (
            <ListRow
              key={id}
              leading={<StateDot shape={isSuspension(phase) ? 'dash' : DOT_SHAPES[span.state]} />}
              title={
                isSuspension(phase)
                  ? formatMessage(`treatments.plan.kinds.${phase.kind}`)
                  : formatPrescription(prescription, formatter)
              }
              subtitle={joinParts(
                names.size > 1 && !isSuspension(phase) && getFirstLine(prescription.details),
                formatSpanDates(span, today, formatter),
              )}
              onPress={kind === 'archive' ? undefined : () => void openSpan(span)}
            />
          );
        })}
        {children}
      </CardRows>
      {openedSpan && (
        <PhaseSheet
          treatment={treatment}
          phase={openedSpan.phase}
          scope={openedSpan.state === 'current' ? 'fromNow' : 'correction'}
          onRemove={openedSpan.phase.kind === 'first' ? undefined : removeOpenedSpan}
          onClose={() => setOpenedSpan(undefined)}
        />
      )}
    </>
  );
}
