import type { BuildState } from '@/domain/build';
import type { BuildSummary } from '@/domain/buildSummary';

export const SEGMENTS = ['backlog', 'in_progress', 'completed'] as const;
export type CollectionSegment = (typeof SEGMENTS)[number];

export const SEGMENT_LABELS: Record<CollectionSegment, string> = {
  backlog: 'Backlog',
  in_progress: 'In progress',
  completed: 'Completed',
};

export type BuildsBySegment = Record<CollectionSegment, BuildSummary[]>;

export function getSegment(state: BuildState): CollectionSegment {
  return state === 'paused' ? 'in_progress' : state;
}

export function groupBySegment(builds: readonly BuildSummary[]): BuildsBySegment {
  const groups: BuildsBySegment = { backlog: [], in_progress: [], completed: [] };
  for (const build of builds) groups[getSegment(build.state)].push(build);
  return groups;
}
