import { countBy } from 'es-toolkit';

import { countRows, listKitActivity } from '@/database/repositories/backupRepository';
import type { Database } from '@/database/schema';
import { type ActivityComparison, compareKitActivity } from '@/domain/kitActivity';

import type { ValidatedBackup } from './readBackup';

export interface BackupContents {
  createdAt: string;
  backlogCount: number;
  activeCount: number;
  completedCount: number;
  photoCount: number;
}

/** What this phone has and the backup lacks. */
export interface RestoreLosses extends ActivityComparison {
  draftCount: number;
}

export function getBackupContents({ manifest, photoCount }: ValidatedBackup): BackupContents {
  const {
    backlog = 0,
    in_progress = 0,
    paused = 0,
    completed = 0,
  } = countBy(manifest.kits, kit => kit.state);
  return {
    createdAt: manifest.createdAt,
    backlogCount: backlog,
    activeCount: in_progress + paused,
    completedCount: completed,
    photoCount,
  };
}

export async function getRestoreLosses(
  database: Database,
  { manifest }: ValidatedBackup,
): Promise<RestoreLosses> {
  return {
    ...compareKitActivity(await listKitActivity(database), manifest.kits),
    draftCount: await countRows(database, 'kitDraft'),
  };
}
