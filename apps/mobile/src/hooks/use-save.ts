import { showToast } from '../components/ui/ToastHost';
import { useAppDispatch } from '../store/hooks';
import type { SaveThunk } from '../sync/writes';

/** Returns a function that dispatches `write`, confirms it once it is on disk, then calls `onDone`. */
export function useSave(onDone?: () => void) {
  const dispatch = useAppDispatch();
  return async (write: SaveThunk, confirmation: string) => {
    if (await dispatch(write)) showToast(confirmation);
    onDone?.();
  };
}
