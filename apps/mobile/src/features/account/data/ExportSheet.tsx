import { ActionButton } from '../../../components/ui/ActionButton';
import { Divider } from '../../../components/ui/Divider';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAppDispatch } from '../../../store/hooks';
import { exportData } from '../account-actions';
import type { ClosableProps } from '../SheetRow';

export function ExportSheet({ onClose }: ClosableProps) {
  const dispatch = useAppDispatch();
  const exportLogs = useAsyncAction(() => dispatch(exportData('csv')));
  const exportAccount = useAsyncAction(() => dispatch(exportData('json')));

  return (
    <Sheet title="Export" onClose={onClose}>
      <ListRow
        title="Workout logs"
        subtitle="A spreadsheet with a row for each set, in kilograms and metres."
      />
      <ActionButton icon="grid-outline" label="Export logs as CSV" action={exportLogs} />
      <Divider />
      <ListRow
        title="Everything"
        subtitle="Your profile, wearable data, logs, maxes, meals and messages."
      />
      <ActionButton icon="archive-outline" label="Export all as JSON" action={exportAccount} />
    </Sheet>
  );
}
