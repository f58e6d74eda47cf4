import { BuildCompletedScreen } from './BuildCompletedScreen';
import { KitDetailsScreen } from './KitDetailsScreen';

export const COLLECTION_SCREENS = {
  BuildCompleted: BuildCompletedScreen,
  KitDetails: KitDetailsScreen,
};
