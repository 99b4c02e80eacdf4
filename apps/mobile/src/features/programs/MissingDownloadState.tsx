import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadingState } from '../../components/ui/LoadingState';
import { useServices } from '../../session/context';
import { useAppSelector } from '../../store/hooks';
import { selectIsCatalogueFetching } from './catalogue-slice';

/** Shown in place of catalogue content that is not cached. `subject` is, for example, "your plan". */
export function MissingDownloadState({ subject }: { subject: string }) {
  const { synchronize } = useServices();
  const isFetching = useAppSelector(selectIsCatalogueFetching);
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={`${isFetching ? 'Downloading' : 'Connect to download'} ${subject}`}
      message="This needs a connection once. After that it works without signal."
    >
      {isFetching ? (
        <LoadingState />
      ) : (
        <Button label="Try again" onPress={() => void synchronize()} />
      )}
    </EmptyState>
  );
}
