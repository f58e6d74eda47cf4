import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const LOCAL_DIRECTORY = path.join(PROJECT_ROOT, '.local');
export const SAMPLE_DIRECTORY = path.join(LOCAL_DIRECTORY, 'samples');
export const PREVIEW_CONFIG_PATH = 'dev/preview/vite.config.mts';

export const LOOPBACK_HOST = '127.0.0.1';
export const API_PORT = 8000;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 5173;

export type ServerEnvironment = Record<
  | 'DATABASE_URL'
  | 'REDIS_URL'
  | 'ADMIN_TOKEN'
  | 'IMAGE_DIRECTORY'
  | 'UPLOAD_DIRECTORY'
  | 'CORS_ORIGINS',
  string
>;

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function getCorsOrigins(previewPort: number): string {
  return `${getLoopbackUrl(previewPort)},http://localhost:${previewPort}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** The server's settings in development. A variable that is already set takes precedence. */
export const DEVELOPMENT_ENVIRONMENT: ServerEnvironment = {
  DATABASE_URL: process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/sprueline_dev',
  REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
  ADMIN_TOKEN: process.env.ADMIN_TOKEN ?? 'sprueline-development-admin-token',
  IMAGE_DIRECTORY: process.env.IMAGE_DIRECTORY ?? path.join(LOCAL_DIRECTORY, 'images'),
  UPLOAD_DIRECTORY: process.env.UPLOAD_DIRECTORY ?? path.join(LOCAL_DIRECTORY, 'uploads'),
  CORS_ORIGINS: process.env.CORS_ORIGINS ?? getCorsOrigins(PREVIEW_PORT),
};
