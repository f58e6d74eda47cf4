import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/hooks/useServices';
import { type OpenedDraft, openKitDraft } from '@/services/kitDraft/draftStorage';
import { useKitDraftStore } from '@/stores/useKitDraftStore';

/** Loads the draft into the store once. Its key is not local, so that no write reloads it. */
export function useOpenedDraft(
  options: Parameters<typeof openKitDraft>[1],
): UseQueryResult<OpenedDraft> {
  const services = useServices();
  return useQuery({
    queryKey: ['kitDraft', useId()],
    queryFn: async () => {
      const opened = await openKitDraft(services, options);
      useKitDraftStore.setState({ draft: opened.draft, baseline: opened.baseline });
      return opened;
    },
  });
}
