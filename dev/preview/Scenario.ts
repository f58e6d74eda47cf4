import { migrateDatabase } from '@/database/migrateDatabase';
import { createServices, type InjectedServices, type Services } from '@/services/Services';

import type { BrowserPlatformServices } from '../standIns/createBrowserPlatformServices';

export type PreviewServices = BrowserPlatformServices & InjectedServices;

/** Seeds data or replaces a service, before the app starts. */
export type Scenario = (services: PreviewServices) => Promise<void> | void;

/** Creates a scenario that writes to a migrated database. */
export function createSeedScenario(seed: (services: Services) => Promise<unknown>): Scenario {
  return async injected => {
    const services = createServices(injected);
    await migrateDatabase(services.database);
    await seed(services);
    await services.closeDatabase();
  };
}
