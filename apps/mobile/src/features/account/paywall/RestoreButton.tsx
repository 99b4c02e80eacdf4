import { useState } from 'react';
import { ActionButton } from '../../../components/ui/ActionButton';
import type { ButtonProps } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { usePorts } from '../../../session/context';
import { useAppDispatch } from '../../../store/hooks';
import { refreshSubscription } from '../subscription-actions';

export function RestoreButton(button: Pick<ButtonProps, 'label' | 'variant'>) {
  const dispatch = useAppDispatch();
  const { billing } = usePorts();
  // A restore that finds a subscription closes the paywall, so this shows only when none is found.
  const [isChecked, setIsChecked] = useState(false);
  const restore = useAsyncAction(async () => {
    setIsChecked(false);
    await dispatch(refreshSubscription(await billing?.restore()));
    setIsChecked(true);
  });

  return (
    <>
      <Notice
        tone="red"
        message={isChecked ? 'No active subscription was found for this account.' : null}
      />
      <ActionButton {...button} action={restore} />
    </>
  );
}
