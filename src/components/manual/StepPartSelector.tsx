import { FlashList } from '@shopify/flash-list';
import { maxBy, xor } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { PartChip } from '@/components/kit/PartChip';
import type { IndexedSection } from '@/domain/partIndex';
import { GUTTER, SPACING } from '@/theme/metrics';

const HEIGHT_FRACTION = 0.165;
/** A chip's width without its label, and the width of one character at the largest text size. */
const CHIP_BASE_WIDTH = 62;
const CHARACTER_WIDTH = 12;

interface StepPartSelectorProps {
  section: IndexedSection;
  partIds: string[];
  onChange(partIds: string[]): void;
}

export function StepPartSelector({
  section,
  partIds,
  onChange,
}: StepPartSelectorProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const labelLength = maxBy(section.entries, entry => entry.label.length)?.label.length ?? 0;
  const columnWidth = CHIP_BASE_WIDTH + labelLength * CHARACTER_WIDTH;
  return (
    <View style={[styles.grid, { height: height * HEIGHT_FRACTION }]}>
      <FlashList
        key={section.id}
        data={section.entries}
        extraData={partIds}
        numColumns={Math.floor((width - 2 * GUTTER + SPACING.sm) / columnWidth)}
        keyExtractor={entry => entry.partId}
        persistentScrollbar
        ListEmptyComponent={
          <Text color="textSecondary" isCompact style={styles.cell}>
            This section has no parts yet.
          </Text>
        }
        renderItem={({ item: { partId, label, runner } }) => {
          const isSelected = partIds.includes(partId);
          return (
            <View style={styles.cell}>
              <PartChip
                role="checkbox"
                aria-label={label}
                aria-checked={isSelected}
                label={label}
                runnerColour={runner.colour}
                isSelected={isSelected}
                accessory={
                  isSelected && <Icon icon={Check} color="accentText" size={14} strokeWidth={3} />
                }
                onPress={() => onChange(xor(partIds, [partId]))}
              />
            </View>
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
