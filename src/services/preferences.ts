import { z } from 'zod';

import { GRADES } from '@/domain/kit';
import type { PreferenceStore } from '@/platform/PreferenceStore';

const STORAGE_KEY = 'preferences';

/** A field that is missing or unknown takes its default, so adding a field needs no migration. */
const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  catalogGrade: z.enum(GRADES).nullable().catch(null),
  keepsScreenAwake: z.boolean().catch(true),
  hidesDoneParts: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

export async function loadPreferences(store: PreferenceStore): Promise<Preferences> {
  const json = await store.getItem(STORAGE_KEY);
  return json === null ? DEFAULT_PREFERENCES : preferencesSchema.parse(JSON.parse(json));
}

export function savePreferences(store: PreferenceStore, preferences: Preferences): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
