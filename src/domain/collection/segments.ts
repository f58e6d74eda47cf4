import type { BuildState } from '@/domain/build';

export const SEGMENTS = ['backlog', 'in_progress', 'completed'] as const;
export type CollectionSegment = (typeof SEGMENTS)[number];

export const SEGMENT_LABELS: Record<CollectionSegment, string> = {
  backlog: 'Backlog',
  in_progress: 'In progress',
  completed: 'Completed',
};

export function getSegment(state: BuildState): CollectionSegment {
  return state === 'paused' ? 'in_progress' : state;
}
