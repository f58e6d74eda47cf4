import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';

export function CatalogScreen(): ReactElement {
  return (
    <Screen isTab>
      <TabHeader title="Catalog" />
    </Screen>
  );
}
