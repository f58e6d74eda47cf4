import { CatalogKitScreen } from './CatalogKitScreen';

export const CATALOG_SCREENS = {
  CatalogKit: CatalogKitScreen,
};
