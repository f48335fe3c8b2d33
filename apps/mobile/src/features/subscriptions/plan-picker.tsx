import type { Plan } from '@pet-records/domain/api/billing';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';

import { selectIsSubscriber } from '../../store/entitlement/entitlement-selectors';
import { useAppSelector } from '../../store/hooks';
import { Badge, Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { LoadingState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { PlanOffer } from './plan-offers';
import { type BillingActions, UNREACHABLE_MESSAGE } from './use-billing-actions';
import { usePlanOffers } from './use-plan-offers';

interface PlanOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  onSelect: (plan: Plan) => void;
}

function PlanOption({ offer, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(offer.plan)}
      style={[layoutStyles.row, styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        source={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
      <VStack gap="xs" style={layoutStyles.fill}>
        <HStack style={styles.line}>
          <Text variant="strong">{offer.name}</Text>
          <Text variant="heading">{offer.price}</Text>
        </HStack>
        <HStack style={styles.line}>
          <Text variant="caption" color="textMuted">
            {offer.monthlyPrice} a month
          </Text>
          {offer.savingPercent > 0 && (
            <Badge tone="info" icon={Tag} message={`Save ${offer.savingPercent}%`} />
          )}
        </HStack>
      </VStack>
    </Touchable>
  );
}

export function PlanPicker({ actions }: { actions: BillingActions }): ReactNode {
  const { offers, reloadOffers } = usePlanOffers();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const hasPaidPeriod = useAppSelector(selectIsSubscriber);
  if (!offers) return <LoadingState label="Loading plans" />;

  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  if (!selectedOffer) {
    const action = { label: 'Try again', onPress: reloadOffers };
    return <Banner tone="error" message={UNREACHABLE_MESSAGE} action={action} />;
  }

  const isBuying = actions.runningAction === 'buy';
  const terms = hasPaidPeriod
    ? 'It starts when the time you’ve paid for ends.'
    : 'If you cancel, you keep the time you’ve paid for.';
  return (
    <VStack gap="md">
      <VStack gap="sm" role="radiogroup" aria-label="Plan">
        {offers.map((offer) => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            isSelected={offer === selectedOffer}
            onSelect={setSelectedPlan}
          />
        ))}
      </VStack>
      <Button label="Buy" isBusy={isBuying} onPress={() => actions.buyPlan(selectedOffer.plan)} />
      <Text
        variant="caption"
        color="textMuted"
        aria-live="polite"
        style={layoutStyles.centeredText}
      >
        {isBuying
          ? 'Finish paying on the checkout page, or close it to cancel.'
          : `${selectedOffer.price} ${selectedOffer.billingPeriod} until you cancel. ${terms}`}
      </Text>
    </VStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  line: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm, minHeight: 24 },
}));
