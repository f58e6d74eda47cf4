import type { StaticScreenProps } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { CatalogFailureBanner } from '@/components/catalog/CatalogFailureBanner';
import { CatalogKitContents } from '@/components/catalog/CatalogKitContents';
import { CatalogKitHero } from '@/components/catalog/CatalogKitHero';
import { CatalogNotice } from '@/components/catalog/CatalogNotice';
import { CatalogSkeleton } from '@/components/catalog/CatalogSkeleton';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StackHeader } from '@/components/common/StackHeader';
import { type CatalogSummary, summarizeKit } from '@/domain/catalog';
import { useAddCatalogKit } from '@/hooks/useAddCatalogKit';
import { useCatalogKit, useOwnedCatalogIds } from '@/hooks/useCatalog';

const SKELETON_ROW_COUNT = 4;

export function CatalogKitScreen({
  route,
}: StaticScreenProps<{ summary: CatalogSummary }>): ReactElement {
  const request = useCatalogKit(route.params.summary.catalogId);
  const summary = request.kit ? summarizeKit(request.kit) : route.params.summary;
  const isOwned = useOwnedCatalogIds()?.has(summary.catalogId) ?? false;
  const addKit = useAddCatalogKit();

  const header = (
    <>
      <CatalogFailureBanner request={request} />
      <CatalogKitHero summary={summary} isOwned={isOwned} />
    </>
  );
  return (
    <Screen>
      <StackHeader title="Kit preview" />
      {request.kit ? (
        <CatalogKitContents kit={request.kit} header={header} />
      ) : (
        <ScrollContent tabIndex={0}>
          {header}
          {request.isLoading ? (
            <CatalogSkeleton rowCount={SKELETON_ROW_COUNT} />
          ) : (
            <CatalogNotice
              icon={CloudOff}
              title="No saved preview"
              message="This kit’s sections, runners and manual will show when the catalog is back."
            />
          )}
        </ScrollContent>
      )}
      <ScreenFooter>
        <PrimaryButton label="Add to backlog" icon={Plus} onPress={() => addKit(summary)} />
      </ScreenFooter>
    </Screen>
  );
}
