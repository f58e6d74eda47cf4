import { KitEditorScreen } from './KitEditorScreen';

export const EDITOR_SCREENS = {
  KitEditor: KitEditorScreen,
};
