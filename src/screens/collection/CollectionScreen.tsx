import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TabHeader } from '@/components/common/TabHeader';
import { KitCard, KitCardSeparator } from '@/components/kit/KitCard';
import {
  type CollectionSegment,
  getSegment,
  SEGMENT_LABELS,
  SEGMENTS,
} from '@/domain/collection/segments';
import { formatCount, joinDetails } from '@/domain/formatText';
import { useAddKitMenu } from '@/hooks/useAddKitMenu';
import { useCollection } from '@/hooks/useCollection';

export function CollectionScreen({
  route: { params },
}: StaticScreenProps<{ segment?: CollectionSegment } | undefined>): ReactElement {
  const navigation = useNavigation();
  const showAddKitMenu = useAddKitMenu();
  const collectionQuery = useCollection();
  const [segment, setSegment] = useState(params?.segment ?? 'backlog');
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.segment) setSegment(params.segment);
  }

  return (
    <Screen isTab>
      <TabHeader title="Collection">
        <IconButton label="Add kit" icon={Plus} variant="filled" onPress={showAddKitMenu} />
      </TabHeader>
      <QueryContent query={collectionQuery}>
        {builds => (
          <>
            <View style={styles.segments}>
              <SegmentedControl<CollectionSegment>
                segments={SEGMENTS.map(value => ({
                  value,
                  label: SEGMENT_LABELS[value],
                  count: builds.filter(build => getSegment(build.state) === value).length,
                }))}
                selectedValue={segment}
                onSelect={setSegment}
              />
            </View>
            <FlashList
              data={builds.filter(build => getSegment(build.state) === segment)}
              keyExtractor={build => build.buildId}
              renderItem={({ item }) => (
                <KitCard
                  kit={item}
                  details={
                    item.sectionCount === 0
                      ? 'No part list yet'
                      : joinDetails(
                          item.scale,
                          formatCount(item.sectionCount, 'section'),
                          formatCount(item.totalQuantity, 'part'),
                        )
                  }
                  onPress={() => navigation.navigate('BuildDetail', { buildId: item.buildId })}
                />
              )}
              ItemSeparatorComponent={KitCardSeparator}
              contentContainerStyle={LIST_PADDING}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: LIST_PADDING });
