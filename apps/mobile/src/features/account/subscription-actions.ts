import { redeemReceiptEndpoint } from '@muster/core/accounts/endpoints';
import type { Entitlement } from '../../ports/billing';
import type { AppThunk } from '../../store/types';
import { RequestError } from '../../sync/request-error';

/** Sends the entitlement, if there is one, then pulls the server's answer on the subscription. */
export function refreshSubscription(entitlement?: Entitlement | null): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, synchronize }) => {
    if (entitlement) await api.request(redeemReceiptEndpoint, { body: entitlement });
    const isSynchronized = await synchronize();
    if (!isSynchronized) throw new RequestError();
  };
}
