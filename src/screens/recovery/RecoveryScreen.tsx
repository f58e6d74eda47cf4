import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { Screen } from '@/components/common/Screen';

export function RecoveryScreen({
  onRetry,
}: {
  error: Error | null;
  onRetry(): void;
}): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Couldn't open your collection"
        message="Nothing was deleted or reset."
      >
        <PrimaryButton label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
