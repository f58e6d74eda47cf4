import { migrateDatabase } from '@/database/migrateDatabase';
import { createServices } from '@/services/Services';

import { FakeCatalogApi } from '../fakes/FakeCatalogApi';
import { createFakePlatformServices } from '../fakes/platform/createFakePlatformServices';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Fakes around a migrated SQLite file. Pass an earlier `rootDirectory` to simulate a restart. */
export async function createTestServices(rootDirectory?: string) {
  const fakes = { ...createFakePlatformServices(rootDirectory), catalogApi: new FakeCatalogApi() };
  const services = { ...createServices(fakes), ...fakes };
  await migrateDatabase(services.database);
  return services;
}
