/// <reference types="vite/types/importMeta.d.ts" />

interface ImportMetaEnv {
  readonly CATALOG_URL: string;
}
