import { isVendor } from '@muster/core/wearables/device-link';
import { router } from 'expo-router';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { disconnectSource } from './link-actions';
import { RepairRow } from './RepairRow';
import { selectBrokenLink } from './selectors';
import { describeLinkProblem } from './source-descriptions';
import { useHealthSources } from './use-health-sources';

export function DeviceBanner() {
  const dispatch = useAppDispatch();
  const link = useAppSelector(selectBrokenLink);
  const healthSource = useHealthSources().find(({ source }) => source === link?.source);
  if (!healthSource || !link || link.status === 'connected') return null;

  const { source, status } = link;
  // The athlete may have meant the refusal, and its toggle on Devices is off already.
  const isDismissible = status === 'denied' && !isVendor(source);
  return (
    <Notice tone="amber" {...describeLinkProblem(source, status)}>
      <RepairRow key={source} healthSource={healthSource} status={status}>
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
