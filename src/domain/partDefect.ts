import type { Kit, Runner } from './kit';
import type { PartIndex } from './partIndex';
import { groupByRunner, type PartGroup } from './runnerGroups';

export const DEFECT_KINDS = ['missing', 'broken'] as const;
export type DefectKind = (typeof DEFECT_KINDS)[number];

export const DEFECT_LABELS: Record<DefectKind, string> = { missing: 'Missing', broken: 'Broken' };

export interface PartDefect {
  kind: DefectKind;
  note: string;
}

/** By part id. A defect belongs to the part, whichever sections use it. */
export type BuildDefects = Readonly<Record<string, PartDefect>>;

export interface DefectivePart extends PartDefect {
  part: PartGroup;
}

export interface DefectGroup {
  runner: Runner;
  defectiveParts: DefectivePart[];
}

/** Sorts by runner code, then by number. */
export function groupDefects(partIndex: PartIndex, defects: BuildDefects): DefectGroup[] {
  const entries = Object.keys(defects).flatMap(partId => partIndex.entriesByPartId[partId] ?? []);
  return groupByRunner(partIndex.runners, entries).map(({ runner, parts }) => ({
    runner,
    defectiveParts: parts.flatMap(part => {
      const defect = defects[part.partId];
      return defect ? { ...defect, part } : [];
    }),
  }));
}

export function formatDefect({ kind, note }: PartDefect): string {
  return note === '' ? DEFECT_LABELS[kind] : `${DEFECT_LABELS[kind]}: ${note}`;
}

/** Formats plain text that can be pasted into a message to the kit's maker or shop. */
export function formatReplacementRequest(
  { name, grade, scale }: Pick<Kit, 'name' | 'grade' | 'scale'>,
  groups: readonly DefectGroup[],
): string {
  const title = appendDetails(
    `Replacement parts for ${name}`,
    grade === 'Other' ? null : grade,
    scale,
  );
  const paragraphs = groups.map(({ runner: { code, printedCode, colour }, defectiveParts }) =>
    [
      appendDetails(`Runner ${code}`, printedCode && `marked ${printedCode}`, colour),
      ...defectiveParts.map(defect => `${defect.part.label} – ${formatDefect(defect)}`),
    ].join('\n'),
  );
  return [title, ...paragraphs].join('\n\n');
}

function appendDetails(text: string, ...details: (string | null)[]): string {
  const detailText = details.filter(Boolean).join(', ');
  return detailText === '' ? text : `${text} (${detailText})`;
}
