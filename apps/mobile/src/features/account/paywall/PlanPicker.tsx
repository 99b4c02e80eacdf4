import { useState } from 'react';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Column } from '../../../components/ui/Column';
import { LoadingState } from '../../../components/ui/LoadingState';
import { OptionCard } from '../../../components/ui/OptionCard';
import { Text } from '../../../components/ui/Text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { Billing } from '../../../ports/billing';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../sync/status-slice';
import { refreshSubscription } from '../subscription-actions';
import { useGetPlansQuery } from './plans-api';

export function PlanPicker({ billing }: { billing: Billing }) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { data: plans = [], error, refetch } = useGetPlansQuery();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const selectedPlan = plans.find(({ id }) => id === chosenPlanId) ?? plans[0];

  const subscribe = useAsyncAction(async () => {
    const entitlement = selectedPlan && (await billing.purchase(selectedPlan.id));
    if (entitlement) await dispatch(refreshSubscription(entitlement));
  });
  if (!selectedPlan) {
    return <LoadingState errorMessage={error?.message} onRetry={() => void refetch()} />;
  }

  return (
    <>
      <Column role="radiogroup" aria-label="Plan" gap="sm">
        {plans.map((plan) => (
          <OptionCard
            key={plan.id}
            title={plan.title}
            subtitle={`${plan.price} a ${plan.period}`}
            isSelected={plan === selectedPlan}
            onPress={() => setChosenPlanId(plan.id)}
          />
        ))}
      </Column>
      <Text variant="small" color="muted" align="center">
        {isOffline
          ? 'Connect to the internet to subscribe.'
          : `Renews each ${selectedPlan.period} until you cancel it in the store.`}
      </Text>
      <ActionButton variant="primary" label="Subscribe" isDisabled={isOffline} action={subscribe} />
    </>
  );
}
