import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';

export function SettingsScreen(): ReactElement {
  return (
    <Screen isTab>
      <TabHeader title="Settings" />
    </Screen>
  );
}
