import { listMovementsEndpoint } from '@muster/core/catalogue/endpoints';
import type { Movement } from '@muster/core/catalogue/movement';
import { useAppSelector } from '../../store/hooks';
import { serverApi } from '../../sync/server-api';
import { selectMovementsById } from '../programs/selectors';

const { useListMovementsQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listMovements: build.query<{ items: Movement[] }, void>({
      query: () => (api) => api.request(listMovementsEndpoint, {}),
    }),
  }),
});

/** Reads the stored catalogue, and asks the server only if that lacks `movementId`. */
export function useMovement(movementId: string) {
  const storedMovement = useAppSelector(selectMovementsById).get(movementId);
  const query = useListMovementsQuery(undefined, { skip: storedMovement !== undefined });
  return {
    movement: storedMovement ?? query.data?.items.find(({ id }) => id === movementId),
    isFetched: query.isSuccess,
    errorMessage: query.error?.message,
    onRetry: () => void query.refetch(),
  };
}
