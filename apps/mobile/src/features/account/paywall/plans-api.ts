import type { Plan } from '../../../ports/billing';
import type { Services } from '../../../store/types';
import { serverApi } from '../../../sync/server-api';

const NO_PLANS_ERROR = {
  message: 'The store did not send its plans. Check your connection and try again.',
};

export const { useGetPlansQuery } = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    getPlans: builder.query<Plan[], void>({
      async queryFn(_argument, { extra }) {
        const { billing } = (extra as Services).ports;
        const plans = await billing?.getPlans().catch(() => null);
        return plans?.length ? { data: plans } : { error: NO_PLANS_ERROR };
      },
    }),
  }),
});
