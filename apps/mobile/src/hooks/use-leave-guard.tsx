import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { goBack } from '../components/navigation';
import { DiscardChangesDialog } from '../components/ui/DiscardChangesDialog';

/**
 * Asks before a screen with unsaved changes is left by button, gesture or Android's back key.
 * Render `leaveDialog`, and call `leaveScreen` after a save to go back without the question.
 */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(isDirty && !isLeaving, ({ data }) => setBlockedAction(data.action));
  // An effect, so that the guard is off before the navigation starts.
  useEffect(() => {
    if (isLeaving) goBack();
  }, [isLeaving]);

  function discardChanges(action: NavigationAction) {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const leaveDialog = blockedAction ? (
    <DiscardChangesDialog
      onConfirm={() => discardChanges(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  ) : null;

  return { leaveScreen: () => setIsLeaving(true), leaveDialog };
}
