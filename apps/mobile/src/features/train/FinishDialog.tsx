import type { Enrollment } from '@muster/core/training/enrollment';
import { router } from 'expo-router';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { finishProgram } from '../programs/enrollment-actions';
import { selectProgramTitle } from '../programs/selectors';

export function FinishDialog({
  enrollment,
  onClose,
}: {
  enrollment: Enrollment;
  onClose: () => void;
}) {
  const dispatch = useAppDispatch();
  const title = useAppSelector((state) => selectProgramTitle(state, enrollment.programId));

  function handleConfirm() {
    onClose();
    void dispatch(finishProgram(enrollment));
    router.push(`/results/${enrollment.id}`);
  }

  return (
    <ConfirmDialog
      title={`Finish ${title} early?`}
      message="Your logs and results stay, but you cannot resume it. Doing it again starts from week 1."
      confirmLabel="Finish program"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
