import type { Movement } from '@muster/core/catalogue/movement';
import { useState } from 'react';
import { DemonstrationPlayer } from './DemonstrationPlayer';

/** A retry remounts the player, which then also finds a file that has been downloaded since. */
export function Demonstration({ movement }: { movement: Movement }) {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <DemonstrationPlayer
      key={retryCount}
      movement={movement}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}
