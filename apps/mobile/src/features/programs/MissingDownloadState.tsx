import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useServices } from '../../session/context';

/** Shown in place of catalogue content that is not cached. `subject` is, for example, "your plan". */
export function MissingDownloadState({ subject }: { subject: string }) {
  const { synchronize } = useServices();
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={`Downloading ${subject}`}
      message="This needs a connection once. After that it works without signal."
    >
      <Button label="Try again" onPress={() => void synchronize()} />
    </EmptyState>
  );
}
