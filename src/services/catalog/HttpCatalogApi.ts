import { trimEnd, trimStart } from 'es-toolkit';

import type { CatalogKit } from '@/domain/catalog';
import { throwIfCancelled } from '@/services/LongTask';

import {
  CATALOG_TIMEOUT_MS,
  type CatalogApi,
  CatalogError,
  type CatalogPage,
  type CatalogQuery,
} from './CatalogApi';
import { parseCatalogKit, parseCatalogPage } from './parseCatalogResponses';
import { withChildController } from './withChildController';

export class HttpCatalogApi implements CatalogApi {
  constructor(private readonly baseUrl: string) {}

  async searchKits(query: CatalogQuery, signal: AbortSignal): Promise<CatalogPage> {
    const parameters = new URLSearchParams({
      q: query.text,
      ...(query.grade && { grade: query.grade }),
      limit: String(query.limit),
      offset: String(query.offset),
    });
    return parseCatalogPage(await this.getJson(`catalog?${parameters}`, signal), query);
  }

  async getKit(catalogId: string, signal: AbortSignal): Promise<CatalogKit> {
    return parseCatalogKit(await this.getJson(`catalog/${encodeURIComponent(catalogId)}`, signal));
  }

  getImageUrl(imagePath: string): string {
    return this.getUrl(imagePath);
  }

  /** The slash between the two ends the host, so no `path` can name another server. */
  private getUrl(path: string): string {
    return `${trimEnd(this.baseUrl, '/')}/${trimStart(path, '/')}`;
  }

  private getJson(path: string, signal: AbortSignal): Promise<unknown> {
    return withChildController(signal, async controller => {
      const timeoutId = setTimeout(() => controller.abort(), CATALOG_TIMEOUT_MS);
      try {
        return await fetchJson(this.getUrl(path), controller.signal);
      } catch (error) {
        throwIfCancelled(signal);
        throw controller.signal.aborted ? new CatalogError('timeout') : error;
      } finally {
        clearTimeout(timeoutId);
      }
    });
  }
}

async function fetchJson(url: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, { signal, credentials: 'omit' }).catch((cause: unknown) => {
    throw new CatalogError('unreachable', { cause });
  });
  if (!response.ok) throw new CatalogError('refused', { cause: `statusCode=${response.status}` });
  return response.json().catch((cause: unknown) => {
    throw new CatalogError('malformed', { cause });
  });
}
