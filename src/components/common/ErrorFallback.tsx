import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from './EmptyState';
import { PrimaryButton } from './PrimaryButton';
import { Screen } from './Screen';

export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your kits and every saved tick are still on this phone."
      >
        <PrimaryButton label="Back to Hub" icon={RotateCw} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
