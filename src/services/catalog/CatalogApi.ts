export interface CatalogApi {
  /** Resolves a path from a catalog record to an absolute URL. */
  getImageUrl(imagePath: string): string;
}
