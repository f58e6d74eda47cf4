import { CollectionImportScreen } from './CollectionImportScreen';

export const TRANSFER_SCREENS = {
  CollectionImport: CollectionImportScreen,
};
