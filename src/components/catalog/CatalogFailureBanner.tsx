import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import type { CatalogRequestState } from '@/hooks/useCatalog';
import { CATALOG_FAILURE_MESSAGES } from '@/services/catalog/catalogMessages';

/** Offline it offers no retry, because the request repeats when the connection returns. */
export function CatalogFailureBanner({
  request: { failure, isOnline, retry },
}: {
  request: CatalogRequestState;
}): ReactElement | null {
  if (failure === null) return null;
  const isUnreachable = failure === 'unreachable';
  return (
    <Banner
      message={CATALOG_FAILURE_MESSAGES[failure]}
      icon={isUnreachable ? WifiOff : CloudAlert}
      tone={isUnreachable ? 'warning' : 'accent'}
      action={isOnline ? { label: 'Retry', onPress: retry } : undefined}
    />
  );
}
