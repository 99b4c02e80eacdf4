import { useEffect, useState } from 'react';
import { ActionButton } from '../../../components/ui/ActionButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { TimeInput } from '../../../components/ui/TimeInput';
import { Toggle } from '../../../components/ui/Toggle';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { Push } from '../../../ports/push';
import { usePorts } from '../../../session/context';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  notificationPreferencesChanged,
  selectNotificationPreferences,
  type NotificationPreferences,
} from '../notification-slice';
import { PermissionNotice } from '../PermissionNotice';
import type { ClosableProps } from '../SheetRow';

/** Asks for permission, and looks again when the user returns from the phone's settings. */
function useIsPermissionDenied(push: Push): boolean {
  const { lifecycle, crashReporter } = usePorts();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    function checkPermission() {
      push
        .register()
        .then((permission) => setIsDenied(permission === 'denied'))
        .catch((error: unknown) => crashReporter.recordError(error));
    }
    checkPermission();
    return lifecycle.subscribe((event) => {
      if (event === 'foreground') checkPermission();
    });
  }, [push, lifecycle, crashReporter]);

  return isDenied;
}

interface PreferenceRowProps {
  name: Exclude<keyof NotificationPreferences, 'reminderTime'>;
  title: string;
  subtitle: string;
}

function PreferenceRow({ name, title, subtitle }: PreferenceRowProps) {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectNotificationPreferences);
  const toggle = (
    <Toggle
      label={title}
      value={preferences[name]}
      onChange={(isEnabled) => dispatch(notificationPreferencesChanged({ [name]: isEnabled }))}
    />
  );
  return <ListRow title={title} subtitle={subtitle} trailing={toggle} />;
}

function ExactAlarmNotice({ onOpenSettings }: { onOpenSettings: () => Promise<void> }) {
  const openSettings = useAsyncAction(onOpenSettings);
  return (
    <Notice message="With the screen off, these can come late unless Muster may set alarms.">
      <ActionButton label="Open Alarms & reminders" action={openSettings} />
    </Notice>
  );
}

function PreferenceList({ push }: { push: Push }) {
  const dispatch = useAppDispatch();
  const { morningReminder, reminderTime } = useAppSelector(selectNotificationPreferences);
  const isDenied = useIsPermissionDenied(push);
  const timeInput = (
    <TimeInput
      label="Reminder time"
      value={reminderTime}
      onChange={(time) => dispatch(notificationPreferencesChanged({ reminderTime: time }))}
    />
  );

  return (
    <>
      {isDenied ? (
        <PermissionNotice message="Your phone blocks notifications from Muster. Allow them in its settings." />
      ) : null}
      <PreferenceRow
        name="morningReminder"
        title="Morning reminder"
        subtitle="A daily call to check your readiness"
      />
      {morningReminder ? <ListRow title="Remind me at" trailing={timeInput} /> : null}
      <PreferenceRow name="clockEnds" title="Clocks" subtitle="When a rest or a clock ends" />
      <PreferenceRow name="newMessages" title="Messages" subtitle="From your team and your coach" />
      {push.openExactAlarmSettings && !isDenied ? (
        <ExactAlarmNotice onOpenSettings={push.openExactAlarmSettings} />
      ) : null}
    </>
  );
}

export function NotificationsSheet({ onClose }: ClosableProps) {
  const { push } = usePorts();
  return (
    <Sheet title="Notifications" onClose={onClose}>
      {push ? (
        <PreferenceList push={push} />
      ) : (
        <Notice message="This version of Muster has no notifications. Keep it open to hear your clocks and see new messages." />
      )}
    </Sheet>
  );
}
