import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import type { HealthSource } from '@muster/core/wearables/health-source';
import { Button } from '../../components/ui/Button';
import { Figure } from '../../components/ui/Figure';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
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
      {SOURCE_DESCRIPTIONS[healthSource.source].permissionSteps.map((step, index) => (
        <Row key={step} accessible gap="md" align="baseline">
          <Figure value={String(index + 1)} color="muted" />
          <Text>{step}</Text>
        </Row>
      ))}
      <Notice tone="red" message={openSettings.errorMessage} />
      {healthSource.openSettings ? (
        <Button variant="primary" label={`Open ${name}`} onPress={openSettings.run} />
      ) : (
        <Button label="Done" onPress={onClose} />
      )}
    </Sheet>
  );
}
