import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';

export function CollectionScreen(
  _props: StaticScreenProps<{ segment?: 'backlog' | 'in_progress' | 'completed' } | undefined>,
): ReactElement {
  return (
    <Screen isTab>
      <TabHeader title="Collection" />
    </Screen>
  );
}
