import { ActionButton } from '../../components/ui/ActionButton';
import { Notice } from '../../components/ui/Notice';
import { useAsyncAction } from '../../hooks/use-async-action';
import { usePorts } from '../../session/context';

/** Explains a denied permission, and links to the system settings where the platform has them. */
export function PermissionNotice({ message }: { message: string }) {
  const { openAppSettings } = usePorts();
  const openSettings = useAsyncAction(async () => openAppSettings?.());
  return (
    <Notice tone="amber" message={message}>
      {openAppSettings ? <ActionButton label="Open settings" action={openSettings} /> : null}
    </Notice>
  );
}
