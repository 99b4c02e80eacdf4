import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import type { HealthSource } from '@muster/core/wearables/health-source';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAppDispatch } from '../../store/hooks';
import { disconnectAndDeleteData, disconnectSource } from './link-actions';

interface DisconnectSheetProps {
  healthSource: HealthSource;
  onClose: () => void;
}

export function DisconnectSheet({ healthSource, onClose }: DisconnectSheetProps) {
  const dispatch = useAppDispatch();
  const name = SOURCE_NAMES[healthSource.source];
  const keepData = useAsyncAction(() => dispatch(disconnectSource(healthSource)).then(onClose));
  const deleteData = useAsyncAction(() =>
    dispatch(disconnectAndDeleteData(healthSource)).then(onClose),
  );

  return (
    <Sheet title={`Disconnect ${name}?`} onClose={onClose}>
      <Text color="muted">
        {`Muster will stop reading from ${name}. Deleting its nights and activities changes your past scores and cannot be undone. Workouts you logged stay either way.`}
      </Text>
      {healthSource.source === 'garmin' ? (
        <Notice tone="amber" message="Garmin may not send deleted days again if you reconnect." />
      ) : null}
      <Notice tone="red" message={keepData.errorMessage ?? deleteData.errorMessage} />
      <Button
        label="Disconnect and keep data"
        isLoading={keepData.isPending}
        isDisabled={deleteData.isPending}
        onPress={keepData.run}
      />
      <Button
        variant="danger"
        label="Disconnect and delete data"
        isLoading={deleteData.isPending}
        isDisabled={keepData.isPending}
        onPress={deleteData.run}
      />
    </Sheet>
  );
}
