import { ActionButton } from '../../../components/ui/ActionButton';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../sync/selectors';
import { selectIsOffline } from '../../../sync/status-slice';
import { deleteAccount } from '../account-actions';
import type { ClosableProps } from '../SheetRow';

export function DeleteAccountSheet({ onClose }: ClosableProps) {
  const dispatch = useAppDispatch();
  const { subscriptionActive } = useAppSelector(selectUser);
  const isOffline = useAppSelector(selectIsOffline);
  const confirmDeletion = useAsyncAction(() => dispatch(deleteAccount()));

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text color="muted">
        This removes your profile, wearable data, logs, maxes, meals, messages and photos. It cannot
        be undone, so export first if you want a copy.
      </Text>
      {subscriptionActive ? (
        <Notice
          tone="amber"
          title="This does not stop payments"
          message="If you subscribed through an app store, cancel there as well."
        />
      ) : null}
      <Notice message={isOffline ? 'Connect to the internet to delete your account.' : null} />
      <ActionButton
        variant="danger"
        label="Delete everything"
        isDisabled={isOffline}
        action={confirmDeletion}
      />
      <Button label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
