import type { CatalogApi } from './CatalogApi';

export class HttpCatalogApi implements CatalogApi {
  constructor(private readonly baseUrl: string) {}

  getImageUrl(imagePath: string): string {
    return `${this.baseUrl}${imagePath}`;
  }
}
