import type { Dose } from '@pet-records/domain/treatments/doses';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { Icon } from '../../ui/icon';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { getDoseReference, IsThrottledContext, useDoseActions } from './dose-actions-context';
import { useMarkDoses } from './use-mark-doses';

const RING_SIZE = 32;

interface DoseRingProps {
  /** Unmarked doses, all of which one tap marks as given. */
  doses: readonly Dose[];
  /** Names the doses in the control's label. */
  description: string;
}

/** Apart from `DoseRing`, so that the throttle renders one view per row. */
function ThrottledView({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={use(IsThrottledContext) && styles.throttled}>{children}</View>;
}

export function DoseRing({ doses, description }: DoseRingProps): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  const markDoses = useMarkDoses();
  const { startThrottle } = useDoseActions();

  function handlePress(): void {
    startThrottle();
    markDoses(doses.map(getDoseReference), 'done');
  }

  return (
    <ThrottledView>
      <Touchable
        aria-label={formatMessage('doses.markDone', { dose: description })}
        onPress={handlePress}
      >
        <View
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
    <View style={[styles.ring, isGiven ? styles.given : styles.skipped]}>
      <Icon source={isGiven ? Check : Minus} size={18} color={isGiven ? 'onPrimary' : 'warning'} />
    </View>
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
  throttled: { pointerEvents: 'none' },
}));
