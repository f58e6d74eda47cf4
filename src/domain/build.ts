import { UserFacingError } from './UserFacingError';

export const BUILD_STATES = ['backlog', 'in_progress', 'paused', 'completed'] as const;
export type BuildState = (typeof BUILD_STATES)[number];

export const ACTIVE_BUILD_STATES: readonly BuildState[] = ['in_progress', 'paused'];

export type ManualMode = 'pages' | 'steps';

export interface Build {
  id: string;
  kitId: string;
  state: BuildState;
  currentSectionId: string | null;
  currentStepNo: number | null;
  currentPageId: string | null;
  manualMode: ManualMode | null;
  startedAt: string | null;
  completedAt: string | null;
  lastActiveAt: string | null;
}

export type BuildAction = 'start' | 'pause' | 'resume' | 'complete' | 'reopen';

interface BuildTransition {
  sourceStates: readonly BuildState[];
  getChanges(now: string): Partial<Build>;
}

const TRANSITIONS: Record<BuildAction, BuildTransition> = {
  start: {
    sourceStates: ['backlog'],
    getChanges: now => ({ state: 'in_progress', startedAt: now, lastActiveAt: now }),
  },
  pause: {
    sourceStates: ['in_progress'],
    getChanges: () => ({ state: 'paused' }),
  },
  resume: {
    sourceStates: ['paused'],
    getChanges: now => ({ state: 'in_progress', lastActiveAt: now }),
  },
  complete: {
    sourceStates: ACTIVE_BUILD_STATES,
    getChanges: now => ({ state: 'completed', completedAt: now }),
  },
  reopen: {
    sourceStates: ['completed'],
    getChanges: now => ({ state: 'in_progress', completedAt: null, lastActiveAt: now }),
  },
};

/** Returns the fields that `action` changes, or throws if `state` does not allow it. */
export function getBuildChanges(
  state: BuildState,
  action: BuildAction,
  now: string,
): Partial<Build> {
  if (!TRANSITIONS[action].sourceStates.includes(state)) {
    throw new Error(`Build action=${action} is not allowed in state=${state}`);
  }
  return TRANSITIONS[action].getChanges(now);
}

export function isBuildActive(state: BuildState): boolean {
  return ACTIVE_BUILD_STATES.includes(state);
}

/** Says why a build's progress cannot change in `state`, or returns null if it can. */
export function getReadOnlyReason(state: BuildState): string | null {
  if (state === 'backlog') return 'Start this build to tick its parts.';
  if (state === 'completed') return 'Reopen this build to change its ticks.';
  return null;
}

export function assertProgressEditable(state: BuildState): void {
  const reason = getReadOnlyReason(state);
  if (reason !== null) throw new UserFacingError(reason);
}

/** Refuses the start of a build whose kit has sections without parts. */
export class EmptySectionsError extends UserFacingError {
  constructor(sectionNames: string[]) {
    super(`Every section needs at least 1 part. Add parts to: ${sectionNames.join(', ')}.`);
    this.name = 'EmptySectionsError';
  }
}

export function getProgressPercent(doneCount: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((doneCount * 100) / totalCount);
}
