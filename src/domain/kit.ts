export const GRADES = ['HG', 'RG', 'MG', 'PG', 'SD', 'Other'] as const;
export type Grade = (typeof GRADES)[number];

export interface Kit {
  id: string;
  catalogId: string | null;
  name: string;
  grade: Grade;
  scale: string | null;
  isCustom: boolean;
  /** ISO 8601 in UTC, as is every timestamp. */
  createdAt: string;
}

export interface Runner {
  id: string;
  code: string;
  /** The tag moulded on the runner, when it differs from `code`. */
  printedCode: string | null;
  colour: string | null;
}

export interface Section {
  id: string;
  name: string;
  order: number;
}

export interface Part {
  id: string;
  runnerId: string;
  number: number;
  /** How many of this part the whole kit holds. */
  quantity: number;
}

export interface SectionPart {
  sectionId: string;
  partId: string;
  quantity: number;
}

export interface PartList {
  runners: Runner[];
  sections: Section[];
  parts: Part[];
  sectionParts: SectionPart[];
}

export interface ManualPage {
  id: string;
  pageNo: number;
  /** A FileStore path, as is `thumbnailUri`. */
  imageUri: string;
  thumbnailUri: string;
  width: number;
  height: number;
}

/** Fractions of the page's size, from 0 to 1. */
export interface Crop {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface ManualStep {
  id: string;
  stepNo: number;
  sectionId: string;
  pageId: string;
  crop: Crop;
  /** A subset of the parts of the step's section. */
  partIds: string[];
}

export interface Manual {
  pages: ManualPage[];
  steps: ManualStep[];
}

/** Everything that describes a kit, without a builder's progress or notes. */
export interface KitDefinition
  extends Pick<Kit, 'catalogId' | 'name' | 'grade' | 'scale'>, PartList, Manual {}

export const EMPTY_PART_LIST: PartList = { runners: [], sections: [], parts: [], sectionParts: [] };
export const EMPTY_MANUAL: Manual = { pages: [], steps: [] };

export function formatPartLabel(runnerCode: string, partNumber: number): string {
  return `${runnerCode}-${partNumber}`;
}
