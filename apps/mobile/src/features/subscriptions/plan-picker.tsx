import type { Plan } from '@pet-records/domain/api/billing';
import { type ReactNode, useState } from 'react';

import { selectIsSubscriber } from '../../store/entitlement/entitlement-selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { Badge, Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Circle, CircleCheck, Tag } from '../../ui/icons';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { LoadingState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { PlanOffer } from './plan-offers';
import type { BillingActions } from './use-billing-actions';
import { usePlanOffers } from './use-plan-offers';

interface PlanOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  onSelect: (plan: Plan) => void;
}

function PlanOption({ offer, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const { formatMessage } = useFormatter();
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
          <Text variant="strong">{formatMessage(`subscriptions.plan.${offer.plan}`)}</Text>
          <Text variant="heading">{offer.price}</Text>
        </HStack>
        <HStack style={styles.line}>
          <Text variant="caption" color="textMuted">
            {formatMessage('subscriptions.monthlyPrice', { price: offer.monthlyPrice })}
          </Text>
          {offer.savingPercent > 0 && (
            <Badge
              tone="info"
              icon={Tag}
              message={formatMessage('subscriptions.saving', { percent: offer.savingPercent })}
            />
          )}
        </HStack>
      </VStack>
    </Touchable>
  );
}

interface PlanPickerProps {
  actions: BillingActions;
  /** Rendered only after loading, because the loaded plans would move it during a tap. */
  footer: ReactNode;
}

export function PlanPicker({ actions, footer }: PlanPickerProps): ReactNode {
  const { formatMessage } = useFormatter();
  const { offers, reloadOffers } = usePlanOffers();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const hasPaidPeriod = useAppSelector(selectIsSubscriber);
  if (!offers) return <LoadingState label={formatMessage('subscriptions.loadingPlans')} />;

  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  if (!selectedOffer) {
    const action = { label: formatMessage('common.tryAgain'), onPress: reloadOffers };
    return (
      <>
        <Banner
          tone="error"
          message={formatMessage('subscriptions.error.unreachable')}
          action={action}
        />
        {footer}
      </>
    );
  }

  const { isBuying } = actions;
  const terms = [
    formatMessage(`subscriptions.terms.${selectedOffer.plan}`, { price: selectedOffer.price }),
    formatMessage(hasPaidPeriod ? 'subscriptions.startsLater' : 'subscriptions.keepsPaidTime'),
  ];
  return (
    <VStack gap="md">
      <VStack gap="sm" role="radiogroup" aria-label={formatMessage('subscriptions.planList')}>
        {offers.map((offer) => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            isSelected={offer === selectedOffer}
            onSelect={setSelectedPlan}
          />
        ))}
      </VStack>
      <Button
        label={formatMessage('subscriptions.buy')}
        isBusy={isBuying}
        isDisabled={actions.isRestoring}
        onPress={() => actions.buyPlan(selectedOffer.plan)}
      />
      <Text
        variant="caption"
        color="textMuted"
        aria-live="polite"
        style={layoutStyles.centeredText}
      >
        {isBuying ? formatMessage('subscriptions.finishCheckout') : terms.join('\n')}
      </Text>
      {footer}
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
