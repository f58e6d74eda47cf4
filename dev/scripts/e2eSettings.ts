import path from 'node:path';

import {
  DEVELOPMENT_ENVIRONMENT,
  getCorsOrigins,
  getLoopbackUrl,
  LOCAL_DIRECTORY,
  replaceDatabaseName,
  type ServerEnvironment,
} from './settings';

export const E2E_API_PORT = Number(process.env.E2E_API_PORT ?? 8001);
export const E2E_PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 5174);
export const E2E_API_URL = getLoopbackUrl(E2E_API_PORT);
export const E2E_PREVIEW_URL = getLoopbackUrl(E2E_PREVIEW_PORT);

// Names include the port, so that runs on different ports share no state.
export const E2E_BUILD_DIRECTORY = path.join(LOCAL_DIRECTORY, `e2e-build-${E2E_PREVIEW_PORT}`);

export const E2E_ENVIRONMENT: ServerEnvironment = {
  ...DEVELOPMENT_ENVIRONMENT,
  DATABASE_URL: replaceDatabaseName(
    DEVELOPMENT_ENVIRONMENT.DATABASE_URL,
    `sprueline_e2e_${E2E_API_PORT}`,
  ),
  IMAGE_DIRECTORY: path.join(LOCAL_DIRECTORY, `e2e-images-${E2E_API_PORT}`),
  CORS_ORIGINS: getCorsOrigins(E2E_PREVIEW_PORT),
};
