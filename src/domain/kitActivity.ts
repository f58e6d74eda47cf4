import type { BuildState } from './build';

/** How far a kit's build has come. It tells which of two copies of a collection is newer. */
export interface KitActivity {
  kitId: string;
  name: string;
  state: BuildState;
  lastChangedAt: string | null;
  /** The number of `cut` and `cleaned` flags that are set. Setting one changes no timestamp. */
  checkedFlagCount: number;
}

export interface ActivityComparison {
  /** Kits that the backup does not hold. */
  absentKitNames: string[];
  /** Kits whose progress is newer than the backup's. */
  newerKitNames: string[];
}

/** Compares kit by kit, because a recent backup from another phone can hold older progress. */
export function compareKitActivity(
  currentKits: readonly KitActivity[],
  backupKits: readonly KitActivity[],
): ActivityComparison {
  const backupKitsById = new Map(backupKits.map(kit => [kit.kitId, kit]));
  const comparison: ActivityComparison = { absentKitNames: [], newerKitNames: [] };
  for (const kit of currentKits) {
    const backupKit = backupKitsById.get(kit.kitId);
    if (backupKit === undefined) comparison.absentKitNames.push(kit.name);
    else if (hasNewerProgress(kit, backupKit)) comparison.newerKitNames.push(kit.name);
  }
  return comparison;
}

function hasNewerProgress(kit: KitActivity, other: KitActivity): boolean {
  return (
    (kit.lastChangedAt ?? '') > (other.lastChangedAt ?? '') ||
    kit.checkedFlagCount > other.checkedFlagCount
  );
}
