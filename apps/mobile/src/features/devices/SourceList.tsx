import { SourceCard } from './SourceCard';
import { useHealthSources } from './use-health-sources';

export function SourceList() {
  return useHealthSources().map((healthSource) => (
    <SourceCard key={healthSource.source} healthSource={healthSource} />
  ));
}
