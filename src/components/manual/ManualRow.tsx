import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatCount, joinDetails } from '@/domain/formatText';
import type { Crop, ManualPage } from '@/domain/kit';
import type { IndexedStep } from '@/domain/manual/manualIndex';
import { SPACING } from '@/theme/metrics';

import { PageThumbnail } from './PageThumbnail';

export interface ManualRowContent {
  title: string;
  detail: string;
  page: ManualPage;
  crop?: Crop;
}

interface ManualRowProps extends ManualRowContent {
  isCurrent?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function describeStep(step: IndexedStep): ManualRowContent {
  const { stepNo, sectionName, page, crop, entries } = step;
  const detail = joinDetails(
    sectionName,
    `page ${page.pageNo}`,
    formatCount(entries.length, 'part'),
  );
  return { title: `Step ${stepNo}`, detail, page, crop };
}

/** A page, step or section in a list, with its thumbnail. */
export function ManualRow({
  title,
  detail,
  page,
  crop,
  isCurrent,
  style,
  onPress,
}: ManualRowProps): ReactElement {
  return (
    <Touchable
      aria-label={`${title}, ${detail}${isCurrent ? ', current' : ''}`}
      style={[styles.row, style]}
      onPress={onPress}
    >
      <PageThumbnail page={page} crop={crop} />
      <View style={styles.texts}>
        <Text
          variant="subheading"
          color={isCurrent ? 'accentText' : 'text'}
          numberOfLines={2}
          isCompact
        >
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={2} isCompact>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  texts: { flex: 1 },
});
