import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';

export function ManualScreen(
  _props: StaticScreenProps<{ buildId: string; sectionId?: string; stepNo?: number }>,
): ReactElement {
  return (
    <Screen>
      <StackHeader title="Manual" />
    </Screen>
  );
}
