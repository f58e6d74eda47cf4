import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/common/Banner';
import type { OpenedDraft } from '@/services/kitDraft/draftStorage';
import { requestConfirmation } from '@/stores/useOverlayStore';

interface DraftNoticesProps extends Pick<OpenedDraft, 'isRestored' | 'buildState'> {
  onStartOver(): void;
}

export function DraftNotices({
  isRestored,
  buildState,
  onStartOver,
}: DraftNoticesProps): ReactElement {
  const [hasStartedOver, setHasStartedOver] = useState(false);

  async function confirmStartOver(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Everything that was not saved goes with it.',
      confirmLabel: 'Discard draft',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setHasStartedOver(true);
    onStartOver();
  }

  return (
    <>
      {isRestored && !hasStartedOver && (
        <Banner
          message="Your unsaved draft was restored."
          icon={History}
          tone="info"
          action={{ label: 'Start over', onPress: () => void confirmStartOver() }}
        />
      )}
      {buildState === 'completed' && (
        <Banner
          message="This build stays completed, and its sections stay as they are marked."
          icon={Info}
          tone="success"
        />
      )}
    </>
  );
}
