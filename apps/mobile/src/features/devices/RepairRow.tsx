import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import type { BrokenLinkStatus } from '@muster/core/wearables/device-link';
import type { HealthSource } from '@muster/core/wearables/health-source';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAppDispatch } from '../../store/hooks';
import { PermissionSheet } from './PermissionSheet';
import { syncSource } from './source-sync';
import { useConnectSource } from './use-connect-source';

interface RepairRowProps {
  healthSource: HealthSource;
  status: BrokenLinkStatus;
  /** Shown before the button. */
  children?: ReactNode;
}

/** The one action that can repair a link in `status`, with its progress and its error. */
export function RepairRow({ healthSource, status, children }: RepairRowProps) {
  const dispatch = useAppDispatch();
  const [isShowingSteps, setIsShowingSteps] = useState(false);
  const reconnect = useConnectSource(healthSource);
  const retry = useAsyncAction(() => dispatch(syncSource(healthSource)));
  const action = {
    denied: { label: 'Open settings', onPress: () => setIsShowingSteps(true) },
    revoked: { label: 'Reconnect', onPress: reconnect.run, isLoading: reconnect.isPending },
    error: { label: 'Try again', onPress: retry.run, isLoading: retry.isPending },
  }[status];

  return (
    <>
      <Row wrap gap="md" justify="flex-end">
        {children}
        <Button
          {...action}
          accessibilityLabel={`${action.label}: ${SOURCE_NAMES[healthSource.source]}`}
        />
      </Row>
      <Notice tone="red" message={reconnect.errorMessage ?? retry.errorMessage} />
      {isShowingSteps ? (
        <PermissionSheet healthSource={healthSource} onClose={() => setIsShowingSteps(false)} />
      ) : null}
    </>
  );
}
