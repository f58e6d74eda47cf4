export const CATALOG_SCREENS = {};
