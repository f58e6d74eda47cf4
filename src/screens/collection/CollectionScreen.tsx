import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback, useState } from 'react';

import { CollectionSearch } from '@/components/collection/CollectionSearch';
import { SegmentBrowser } from '@/components/collection/SegmentBrowser';
import { IconButton } from '@/components/common/IconButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import type { CollectionSegment } from '@/domain/collection/segments';
import type { SortOrder } from '@/domain/collection/sortBuilds';
import { useAddKitMenu } from '@/hooks/useAddKitMenu';
import { useCollection } from '@/hooks/useCollection';
import { useOnNavigate } from '@/hooks/useOnNavigate';

const DEFAULT_SORT_ORDERS: Record<CollectionSegment | 'search', SortOrder> = {
  backlog: 'newest',
  in_progress: 'newest',
  completed: 'newest',
  search: 'name',
};

export function CollectionScreen({
  route: { params },
}: StaticScreenProps<{ segment: CollectionSegment } | undefined>): ReactElement {
  const showAddKitMenu = useAddKitMenu();
  const collectionQuery = useCollection();
  const [segment, setSegment] = useState<CollectionSegment>('backlog');
  const [isSearching, setIsSearching] = useState(false);
  const [sortOrders, setSortOrders] = useState(DEFAULT_SORT_ORDERS);
  const closeSearch = useCallback(() => setIsSearching(false), []);

  useOnNavigate(params, ({ segment: requestedSegment }) => {
    setSegment(requestedSegment);
    setIsSearching(false);
  });

  const listName = isSearching ? 'search' : segment;
  const sortProps = {
    sortOrder: sortOrders[listName],
    onSort: (sortOrder: SortOrder) => setSortOrders({ ...sortOrders, [listName]: sortOrder }),
  };

  return (
    <Screen isTab>
      <TabHeader title="Collection">
        <IconButton
          label={isSearching ? 'Close search' : 'Search collection'}
          icon={isSearching ? X : Search}
          onPress={() => setIsSearching(!isSearching)}
        />
        <IconButton label="Add kit" icon={Plus} variant="filled" onPress={showAddKitMenu} />
      </TabHeader>
      <QueryContent query={collectionQuery}>
        {builds =>
          isSearching ? (
            <CollectionSearch builds={builds} onClose={closeSearch} {...sortProps} />
          ) : (
            <SegmentBrowser
              builds={builds}
              segment={segment}
              onSelectSegment={setSegment}
              {...sortProps}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
