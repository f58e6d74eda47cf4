import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/common/Banner';
import { requestConfirmation } from '@/stores/useOverlayStore';

export function RestoredDraftNotice({ onStartOver }: { onStartOver(): void }): ReactElement | null {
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

  if (hasStartedOver) return null;
  return (
    <Banner
      message="Your unsaved draft was restored."
      icon={History}
      tone="info"
      action={{ label: 'Start over', onPress: () => void confirmStartOver() }}
    />
  );
}
