import { getProgramEndpoint, listMovementsEndpoint } from '@muster/core/catalogue/endpoints';
import type { Program } from '@muster/core/catalogue/program';
import { useAppSelector } from '../../store/hooks';
import type { Services } from '../../store/types';
import { getErrorMessage } from '../../sync/request-error';
import { serverApi } from '../../sync/server-api';
import { movementsReceived, selectStoredPrograms } from './catalogue-slice';

const { useGetProgramQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getProgram: build.query<Program, string>({
      async queryFn(id, { dispatch, extra }) {
        const { api } = extra as Services;
        try {
          const [program, movements] = await Promise.all([
            api.request(getProgramEndpoint, { params: { id } }),
            // The program may name a movement that was added since the list was stored.
            api.request(listMovementsEndpoint, {}),
          ]);
          dispatch(movementsReceived(movements.items));
          return { data: program };
        } catch (error) {
          return { error: { message: getErrorMessage(error) } };
        }
      },
    }),
  }),
});

/** A whole program: the phone's copy if it has one, and otherwise the server's. */
export function useProgram(programId: string) {
  const stored = useAppSelector(selectStoredPrograms).find(({ id }) => id === programId);
  const { currentData, error, refetch } = useGetProgramQuery(programId, {
    skip: stored !== undefined,
    // The set-up flow mounts over the detail page, and starts the copy that the athlete just read.
    refetchOnMountOrArgChange: false,
  });
  return {
    program: stored ?? currentData,
    errorMessage: error?.message,
    onRetry: () => void refetch(),
  };
}
