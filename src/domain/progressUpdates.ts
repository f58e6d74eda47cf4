import {
  type BuildProgress,
  getPartProgress,
  type PartFlag,
  type PartProgressUpdate,
  type PartTarget,
} from './progress';

/** Leaves out the targets that already have `value`, so that their sections keep their state. */
export function createFlagUpdate(
  progress: BuildProgress,
  { targets, flag, value }: PartProgressUpdate,
): PartProgressUpdate {
  const changedTargets = targets.filter(
    target => getPartProgress(progress, target)[flag] !== value,
  );
  return { targets: changedTargets, flag, value };
}

/** Clears `flag` if it is set on all of `targets`, and otherwise sets it on all of them. */
export function createToggleUpdate(
  progress: BuildProgress,
  targets: readonly PartTarget[],
  flag: PartFlag,
): PartProgressUpdate {
  const value = targets.some(target => !getPartProgress(progress, target)[flag]);
  return createFlagUpdate(progress, { targets, flag, value });
}
