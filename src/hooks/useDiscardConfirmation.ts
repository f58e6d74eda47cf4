import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { requestConfirmation } from '@/stores/useOverlayStore';

interface DiscardPrompt {
  title: string;
  message?: string;
  confirmLabel: string;
}

/** Asks before the screen closes with changes, also on Android's back and the iOS swipe. */
export function useDiscardConfirmation(hasChanges: boolean, prompt: DiscardPrompt): void {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) => {
    void requestConfirmation({ ...prompt, dismissLabel: 'Keep editing', isDestructive: true }).then(
      isConfirmed => isConfirmed && navigation.dispatch(data.action),
    );
  });
}
