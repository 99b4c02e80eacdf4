import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import type { HealthSource } from '@muster/core/wearables/health-source';
import { ActionButton } from '../../components/ui/ActionButton';
import { Button } from '../../components/ui/Button';
import { NumberedList } from '../../components/ui/NumberedList';
import { Sheet } from '../../components/ui/Sheet';
import { useAsyncAction } from '../../hooks/use-async-action';
import { SOURCE_DESCRIPTIONS } from './source-descriptions';

interface PermissionSheetProps {
  healthSource: HealthSource;
  onClose: () => void;
}

/** No platform links straight to its health permissions, so the steps come before the link. */
export function PermissionSheet({ healthSource, onClose }: PermissionSheetProps) {
  const name = SOURCE_NAMES[healthSource.source];
  const openSettings = useAsyncAction(async () => healthSource.openSettings?.());

  return (
    <Sheet title={`Allow ${name}`} onClose={onClose}>
      <NumberedList items={SOURCE_DESCRIPTIONS[healthSource.source].permissionSteps} />
      {healthSource.openSettings ? (
        <ActionButton variant="primary" label={`Open ${name}`} action={openSettings} />
      ) : (
        <Button label="Done" onPress={onClose} />
      )}
    </Sheet>
  );
}
