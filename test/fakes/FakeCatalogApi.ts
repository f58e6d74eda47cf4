import type { CatalogApi } from '@/services/catalog/CatalogApi';

export class FakeCatalogApi implements CatalogApi {
  getImageUrl(imagePath: string) {
    return `https://catalog.test${imagePath}`;
  }
}
