import type { Kysely, Transaction } from 'kysely';

import type { Build } from '@/domain/build';
import type { Kit, ManualPage, ManualStep, Part, Runner, Section, SectionPart } from '@/domain/kit';
import type { SectionState } from '@/domain/progress';

export type SqlBoolean = 0 | 1;

interface KitReference {
  kitId: string;
}

interface KitTable extends Omit<Kit, 'isCustom'> {
  isCustom: SqlBoolean;
  notes: string;
  coverUri: string | null;
  /** Stored with `totalQuantity` whenever the part list is written, so that lists join nothing. */
  sectionCount: number;
  totalQuantity: number;
}

interface ManualStepTable extends Omit<ManualStep, 'crop' | 'partIds'>, KitReference {
  cropX: number;
  cropY: number;
  cropW: number;
  cropH: number;
}

export interface Schema {
  kit: KitTable;
  runner: Runner & KitReference;
  section: Section & KitReference;
  part: Part & KitReference;
  sectionPart: SectionPart;
  manualPage: ManualPage & KitReference;
  manualStep: ManualStepTable;
  manualStepPart: { stepId: string; sectionId: string; partId: string };
  build: Build;
  sectionProgress: { buildId: string; sectionId: string; state: SectionState; updatedAt: string };
  partProgress: {
    buildId: string;
    sectionId: string;
    partId: string;
    cut: SqlBoolean;
    cleaned: SqlBoolean;
  };
  partDefect: { buildId: string; partId: string; kind: 'missing' | 'broken'; note: string };
  batchSection: { buildId: string; sectionId: string };
  kitDraft: { kitId: string; json: string; updatedAt: string };
  csvImport: { contentHash: string; importedAt: string };
  catalogCache: { catalogId: string; json: string; fetchedAt: string };
}

export type Database = Kysely<Schema>;
export type DatabaseTransaction = Transaction<Schema>;

export function toSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}
