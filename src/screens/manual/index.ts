import { ManualPagesScreen } from './ManualPagesScreen';
import { ManualScreen } from './ManualScreen';

export const MANUAL_SCREENS = {
  Manual: ManualScreen,
  ManualPages: ManualPagesScreen,
};
