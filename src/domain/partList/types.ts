import type { RunnerCodes } from '@/domain/runnerCodes';

export interface PartReference {
  /** The short code of a runner of the kit, or of one of `newRunners`. */
  runnerCode: string;
  number: number;
}

export interface ParsedPart extends PartReference {
  quantity: number;
}

export interface ParsedSection {
  /** Null for parts that the text puts in no section. */
  name: string | null;
  parts: ParsedPart[];
}

export interface PartListProblem {
  lineNumber: number;
  message: string;
}

/** A label such as `B17` that fits two runners. Its parts are left out until it is answered. */
export interface PartAmbiguity {
  label: string;
  /** The first line that has the label. */
  lineNumber: number;
  candidates: PartReference[];
}

/** Maps the label of an ambiguity to the `runnerCode` of the chosen candidate. */
export type AmbiguityAnswers = Readonly<Record<string, string>>;

export interface ParsedPartList {
  /** Why the whole text is refused. When it is set, every list is empty. */
  refusal: string | null;
  sections: ParsedSection[];
  newRunners: RunnerCodes[];
  ambiguities: PartAmbiguity[];
  problems: PartListProblem[];
  /** Sections that are left out because the text gives them no parts. */
  emptySections: { name: string; lineNumber: number }[];
  /** Lines above the header of a table, which are not read as parts. */
  skippedTitles: string[];
}

/** A range of part numbers on a runner, whose code is as it was written. */
export interface RangeEntry {
  kind: 'range';
  lineNumber: number;
  runnerText: string;
  firstNumber: number;
  lastNumber: number;
  quantity: number;
}

/** A label such as `B17`, with nothing between the runner and the number. */
export interface JoinedEntry {
  kind: 'joined';
  lineNumber: number;
  label: string;
  quantity: number;
}

export interface ProblemEntry extends PartListProblem {
  kind: 'problem';
}

export type Entry = RangeEntry | JoinedEntry | ProblemEntry;

/** A section as it is written, before its entries are matched with runners. */
export interface SourceSection {
  name: string | null;
  lineNumber: number;
  entries: Entry[];
}

/** The kit's runners by `getRunnerKey`. */
export type RunnerIndex = ReadonlyMap<string, RunnerCodes>;
