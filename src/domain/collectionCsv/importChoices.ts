import { orderBy } from 'es-toolkit';

import type { BuildState } from '@/domain/build';
import type { Grade } from '@/domain/kit';

import type { CollectionEntry, NumberedEntry } from './parseCollectionRows';

/** An entry whose grade and state are settled. */
export interface CollectionKit extends CollectionEntry {
  grade: Grade;
  state: BuildState;
}

/** The grades that the builder set in the preview. */
export interface GradeChoices {
  /** Overrides the grade in the file. */
  byLineNumber: ReadonlyMap<number, Grade>;
  /** Applies to the entries without a grade, as does `fallback`. */
  byScale: ReadonlyMap<string | null, Grade>;
  fallback: Grade;
}

export const DEFAULT_GRADE_CHOICES: GradeChoices = {
  byLineNumber: new Map(),
  byScale: new Map(),
  fallback: 'Other',
};

export interface ImportChoices {
  grades: GradeChoices;
  /** Applies to the entries without a state. */
  state: BuildState;
}

export interface ScaleGroup {
  scale: string | null;
  kitCount: number;
}

export function getScaleGrade(grades: GradeChoices, scale: string | null): Grade {
  return grades.byScale.get(scale) ?? grades.fallback;
}

export function applyImportChoices(
  { lineNumber, ...entry }: NumberedEntry,
  { grades, state }: ImportChoices,
): CollectionKit {
  return {
    ...entry,
    grade: grades.byLineNumber.get(lineNumber) ?? entry.grade ?? getScaleGrade(grades, entry.scale),
    state: entry.state ?? state,
  };
}

/** Groups the entries without a grade by their scale, the largest group first. */
export function groupUngradedByScale(entries: readonly CollectionEntry[]): ScaleGroup[] {
  const kitCounts = new Map<string | null, number>();
  for (const { grade, scale } of entries) {
    if (grade === null) kitCounts.set(scale, (kitCounts.get(scale) ?? 0) + 1);
  }
  const groups = [...kitCounts].map(([scale, kitCount]) => ({ scale, kitCount }));
  return orderBy(groups, ['kitCount'], ['desc']);
}
