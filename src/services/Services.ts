import { createDatabase, type DatabaseHandle } from '@/database/createDatabase';
import type { PlatformServices } from '@/platform/PlatformServices';

import type { CatalogApi } from './catalog/CatalogApi';
import { FileLogger } from './FileLogger';

/** What an entry point passes to `App`. */
export interface InjectedServices extends PlatformServices {
  catalogApi: CatalogApi;
}

export interface Services extends InjectedServices, DatabaseHandle {
  logger: FileLogger;
}

export function createServices(injected: InjectedServices): Services {
  return {
    ...injected,
    ...createDatabase(injected.databaseFile),
    logger: new FileLogger(injected.fileStore),
  };
}
