import type { HealthSource } from '@muster/core/wearables/health-source';
import { useState } from 'react';
import { useServices } from '../../session/context';

export function useHealthSources(): HealthSource[] {
  const { api, ports } = useServices();
  const [healthSources] = useState(() => ports.createHealthSources(api));
  return healthSources;
}
