import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import { isVendor } from '@muster/core/wearables/device-link';
import type { HealthSource } from '@muster/core/wearables/health-source';
import { showToast } from '../../components/ui/ToastHost';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAppDispatch } from '../../store/hooks';
import { connectSource } from './link-actions';

export function useConnectSource(healthSource: HealthSource) {
  const dispatch = useAppDispatch();
  const { source } = healthSource;
  return useAsyncAction(async () => {
    const status = await dispatch(connectSource(healthSource));
    // A refusal on a vendor's consent page makes no link that could show it.
    if (isVendor(source) && status === 'denied') {
      showToast(`${SOURCE_NAMES[source]} was not connected`);
    }
  });
}
