import { KitEditorScreen } from './KitEditorScreen';
import { PartListImportScreen } from './PartListImportScreen';
import { SectionEditorScreen } from './SectionEditorScreen';

export const EDITOR_SCREENS = {
  KitEditor: KitEditorScreen,
  SectionEditor: SectionEditorScreen,
  PartListImport: PartListImportScreen,
};
