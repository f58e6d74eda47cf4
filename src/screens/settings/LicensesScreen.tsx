import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import licenses from '@/assets/licenses.json';
import { CardRow } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/overlay/Sheet';
import { joinDetails } from '@/domain/formatText';
import { SPACING } from '@/theme/metrics';

type LicensedPackage = (typeof licenses.packages)[number];

export function LicensesScreen(): ReactElement {
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  return (
    <Screen>
      <StackHeader title="Open-source licences" />
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.introduction}>
            Sprueline is assembled from these parts, with thanks to the people who made them.
          </Text>
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === licenses.packages.length - 1}>
            <ListRow
              label={item.name}
              description={joinDetails(item.license, item.version)}
              onPress={() => setSelectedPackage(item)}
            />
          </CardRow>
        )}
      />
      {selectedPackage && (
        <Sheet title={selectedPackage.name} onDismiss={() => setSelectedPackage(null)}>
          <View tabIndex={0} style={styles.license}>
            <Text variant="label">{selectedPackage.copyright}</Text>
            <Text variant="detail" color="textSecondary">
              {licenses.texts[selectedPackage.textIndex]}
            </Text>
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: SPACING.md },
  license: { gap: SPACING.md },
});
