import { LoadingState } from '../../../components/ui/LoadingState';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { reconnectNow } from '../connection/runtime';
import { selectIsDisconnected } from '../state/status-slice';

/** Shown until the rooms have been fetched once, which happens when the socket connects. */
export function RoomsLoadingState() {
  const dispatch = useAppDispatch();
  const isDisconnected = useAppSelector(selectIsDisconnected);
  return (
    <LoadingState
      errorMessage={isDisconnected ? 'Chat needs a connection. Check yours and try again.' : null}
      onRetry={() => dispatch(reconnectNow())}
    />
  );
}
