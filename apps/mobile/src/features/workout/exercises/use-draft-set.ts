import { completeSet, editSet, undoSet, type SetKey } from '@muster/core/player/draft-sets';
import type { DraftSet } from '@muster/core/training/draft';
import { getSetValueError, type SetField, type SetValues } from '@muster/core/training/log';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTapHaptic } from '../use-tap-haptic';
import { useUpdateDraft } from '../use-update-draft';

/** Edits and ticks one set. An invalid value stays here, on screen, and never enters the draft. */
export function useDraftSet(key: SetKey, set: DraftSet) {
  const updateDraft = useUpdateDraft();
  const playTapHaptic = useTapHaptic();
  const [invalidValues, setInvalidValues] = useState<SetValues>({});

  function editValue(field: SetField, value: number | null) {
    const isValid = getSetValueError(field, value) === undefined;
    setInvalidValues((current) => {
      const updated = { ...current, [field]: value };
      if (isValid) delete updated[field];
      return updated;
    });
    updateDraft((draft, nowMs) => editSet(draft, key, { field, value }, nowMs));
  }

  function tickSet() {
    // Dismissing blurs the input, which shows the message for an invalid value.
    Keyboard.dismiss();
    if (Object.keys(invalidValues).length > 0) return;
    playTapHaptic();
    updateDraft((draft, nowMs) => completeSet(draft, key, nowMs));
  }

  return {
    values: { ...set.values, ...invalidValues },
    editValue,
    tickSet,
    untickSet: () => updateDraft((draft) => undoSet(draft, key)),
  };
}
