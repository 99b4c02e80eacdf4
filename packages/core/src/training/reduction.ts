import type { Block, Step } from '../catalogue/workout';
import { sortBy } from '../lib/arrays';
import { roundHalfUp, sumBy } from '../lib/math';
import { MAX_EASY_ZONE } from './zones';

export const REDUCED_VOLUME_FACTOR = 0.8;
export const REDUCED_LOAD_FACTOR = 0.9;

type RepeatedStep = Extract<Step, { sets: number }>;
type FixedTimeBlock = Block & { clock: { type: 'emom' | 'amrap'; durationSec: number } };

export function isFixedTimeBlock(block: Block): block is FixedTimeBlock {
  return block.clock?.type === 'emom' || block.clock?.type === 'amrap';
}

/** The steps whose sets or repeats count toward the workout's total. */
export function listWorkingSteps(blocks: readonly Block[]): RepeatedStep[] {
  return blocks
    .filter((block) => block.role === 'main' && !isFixedTimeBlock(block))
    .flatMap((block) => block.steps)
    .filter((step) => step.kind !== 'steady');
}

/** Distributes 80% of the total over the steps by largest remainder, with at least 1 for each. */
export function reduceSetCounts(setCounts: readonly number[]): number[] {
  const allocations = setCounts.map((setCount) => {
    const quota = setCount * REDUCED_VOLUME_FACTOR;
    return { quota, setCount: Math.max(1, Math.floor(quota)) };
  });
  const targetTotal = roundHalfUp(sumBy(allocations, ({ quota }) => quota));
  const remainder = Math.max(0, targetTotal - sumBy(allocations, ({ setCount }) => setCount));

  // The key is rounded so that floating-point error cannot break a tie.
  const byShortfall = sortBy(allocations, ({ quota, setCount }) =>
    roundHalfUp(setCount - quota, 3),
  );
  for (const allocation of byShortfall.slice(0, remainder)) allocation.setCount += 1;
  return allocations.map(({ setCount }) => setCount);
}

function scaleOptional(value: number | undefined, factor: number): number | undefined {
  return value === undefined ? undefined : roundHalfUp(value * factor, 3);
}

function reduceStep(step: Step, setCount: number | undefined): Step {
  if (step.kind === 'sets') return { ...step, sets: setCount ?? step.sets };

  const effort = {
    zone: step.zone > MAX_EASY_ZONE ? step.zone - 1 : step.zone,
    paceSecPerKm: undefined,
  };
  if (step.kind === 'intervals') return { ...step, ...effort, sets: setCount ?? step.sets };
  return {
    ...step,
    ...effort,
    distanceM: scaleOptional(step.distanceM, REDUCED_VOLUME_FACTOR),
    durationSec: scaleOptional(step.durationSec, REDUCED_VOLUME_FACTOR),
    gainM: scaleOptional(step.gainM, REDUCED_VOLUME_FACTOR),
  };
}

function reduceClock(block: Block): Block['clock'] {
  if (!isFixedTimeBlock(block)) return block.clock;
  const minutes = roundHalfUp((block.clock.durationSec / 60) * REDUCED_VOLUME_FACTOR);
  return { ...block.clock, durationSec: Math.max(1, minutes) * 60 };
}

/** Reduces volume and effort. Weights are scaled in `prescribeWorkout`, which rounds them once. */
export function reduceBlocks(blocks: readonly Block[]): Block[] {
  const workingSteps = listWorkingSteps(blocks);
  const setCounts = reduceSetCounts(workingSteps.map((step) => step.sets));
  const setCountByStep = new Map<Step, number | undefined>(
    workingSteps.map((step, index) => [step, setCounts[index]]),
  );

  return blocks.map((block) => {
    if (block.role !== 'main') return block;
    const steps = block.steps.map((step) => reduceStep(step, setCountByStep.get(step)));
    return { ...block, clock: reduceClock(block), steps };
  });
}
