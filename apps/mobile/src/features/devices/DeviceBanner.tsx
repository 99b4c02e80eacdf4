import { isVendor } from '@muster/core/wearables/device-link';
import type { HealthSource } from '@muster/core/wearables/health-source';
import { router } from 'expo-router';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { disconnectSource } from './link-actions';
import { RepairRow } from './RepairRow';
import { selectLinkProblem } from './selectors';
import { describeLinkProblem } from './source-descriptions';
import { useHealthSources } from './use-health-sources';

function LinkProblemNotice({ healthSource }: { healthSource: HealthSource }) {
  const { source } = healthSource;
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectLinkProblem(state, source));
  if (!status) return null;

  // The athlete may have meant the refusal, and its toggle on Devices is off already.
  const isDismissible = status === 'denied' && !isVendor(source);
  return (
    <Notice tone="amber" {...describeLinkProblem(source, status)}>
      <RepairRow healthSource={healthSource} status={status}>
        {isDismissible ? (
          <Button
            variant="plain"
            label="Dismiss"
            onPress={() => void dispatch(disconnectSource(healthSource))}
          />
        ) : (
          <Button variant="plain" label="Manage" onPress={() => router.push('/devices')} />
        )}
      </RepairRow>
    </Notice>
  );
}

/** One notice for each source that needs repair. */
export function DeviceBanner() {
  return useHealthSources().map((healthSource) => (
    <LinkProblemNotice key={healthSource.source} healthSource={healthSource} />
  ));
}
