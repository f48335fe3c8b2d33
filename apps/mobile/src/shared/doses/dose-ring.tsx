import type { Dose } from '@pet-records/domain/treatments/doses';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { Box } from '../../ui/host/host-components';
import { Icon } from '../../ui/icon';
import { Check, Minus } from '../../ui/icons';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { getDoseReference } from './dose-actions-context';
import { ThrottledView } from './ring-throttle';
import { useMarkDoses } from './use-mark-doses';

const RING_SIZE = 32;

interface DoseRingProps {
  /** Unmarked doses, all of which one tap marks as given. */
  doses: readonly Dose[];
  /** Names the doses in the control's label. */
  description: string;
}

export function DoseRing({ doses, description }: DoseRingProps): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  const markDoses = useMarkDoses();
  return (
    <ThrottledView>
      <Touchable
        aria-label={formatMessage('doses.markDone', { dose: description })}
        onPress={() => markDoses(doses.map(getDoseReference))}
      >
        <Box
          style={[styles.ring, doses.some(({ state }) => state === 'overdue') && styles.overdue]}
        />
      </Touchable>
    </ThrottledView>
  );
}

/** Decorative: the row's text says the same. Only a given dose has a check mark. */
export function DoseMark({ isGiven }: { isGiven: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.ring, isGiven ? styles.given : styles.skipped]}>
      <Icon source={isGiven ? Check : Minus} size={18} color={isGiven ? 'onPrimary' : 'warning'} />
    </Box>
  );
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    marginHorizontal: (MIN_TOUCH_SIZE - RING_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.primary,
  },
  overdue: { borderColor: colors.error },
  given: { backgroundColor: colors.primary },
  skipped: { borderColor: colors.warningContainer, backgroundColor: colors.warningContainer },
}));
