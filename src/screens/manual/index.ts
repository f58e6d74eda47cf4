import { createNativeStackScreen } from '@react-navigation/native-stack';

import { ManualPagesScreen } from './ManualPagesScreen';
import { ManualScreen } from './ManualScreen';
import { ManualStepEditorScreen } from './ManualStepEditorScreen';
import { ManualStepsScreen } from './ManualStepsScreen';

// From iOS 26 a swipe anywhere goes back, which would take over page swipes and crop drags.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export const MANUAL_SCREENS = {
  Manual: createNativeStackScreen({
    screen: ManualScreen,
    // Unlike 'all', this rotates only while the phone's rotation lock is off.
    options: { ...EDGE_SWIPE_ONLY, orientation: 'default' },
  }),
  ManualPages: ManualPagesScreen,
  ManualSteps: ManualStepsScreen,
  ManualStepEditor: createNativeStackScreen({
    screen: ManualStepEditorScreen,
    options: EDGE_SWIPE_ONLY,
  }),
};
