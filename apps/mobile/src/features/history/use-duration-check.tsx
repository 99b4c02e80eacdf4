import { isUnusualDuration } from '@muster/core/player/finish';
import type { Prescription } from '@muster/core/training/prescription';
import { formatDuration } from '@muster/core/units/format';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';

interface Question {
  durationMin: number;
  resolve: (isConfirmed: boolean) => void;
}

/** `confirmDuration` resolves to true at once for a usual duration, and asks about a long one. */
export function useDurationCheck(prescription?: Prescription | null) {
  const [question, setQuestion] = useState<Question | null>(null);

  async function confirmDuration(durationMin: number): Promise<boolean> {
    if (!isUnusualDuration(durationMin, prescription)) return true;
    return new Promise((resolve) => setQuestion({ durationMin, resolve }));
  }

  function answerQuestion(isConfirmed: boolean) {
    question?.resolve(isConfirmed);
    setQuestion(null);
  }

  const durationDialog = question ? (
    <ConfirmDialog
      isDestructive={false}
      title={`Was it really ${formatDuration(question.durationMin * 60)}?`}
      message="This time counts toward your training load for four weeks. Cancel to correct it."
      confirmLabel="Yes, save it"
      onConfirm={() => answerQuestion(true)}
      onCancel={() => answerQuestion(false)}
    />
  ) : null;

  return { confirmDuration, durationDialog };
}
