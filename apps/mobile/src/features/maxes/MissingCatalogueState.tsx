import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useServices } from '../../session/context';

export function MissingCatalogueState() {
  const { synchronize } = useServices();
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Downloading the lifts"
      message="The list needs a connection once. After that your maxes work without signal."
    >
      <Button label="Try again" onPress={() => void synchronize()} />
    </EmptyState>
  );
}
