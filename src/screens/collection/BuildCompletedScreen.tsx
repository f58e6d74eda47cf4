import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';

export function BuildCompletedScreen(_props: StaticScreenProps<{ buildId: string }>): ReactElement {
  return (
    <Screen>
      <StackHeader title="BuildCompleted" />
    </Screen>
  );
}
