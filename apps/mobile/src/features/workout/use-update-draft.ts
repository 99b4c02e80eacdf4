import { useAppDispatch } from '../../store/hooks';
import { updateDraft, type DraftChange } from './draft-actions';

/** A failed write needs no handling here, because every screen's status banner reports it. */
export function useUpdateDraft(): (change: DraftChange) => void {
  const dispatch = useAppDispatch();
  return (change) => void dispatch(updateDraft(change));
}
