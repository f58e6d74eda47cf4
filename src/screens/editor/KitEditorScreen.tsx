import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';

export function KitEditorScreen(
  _props: StaticScreenProps<{ kitId?: string; initialName?: string } | undefined>,
): ReactElement {
  return (
    <Screen>
      <StackHeader title="KitEditor" />
    </Screen>
  );
}
