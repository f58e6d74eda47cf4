import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { StatusChip } from '@/components/common/StatusChip';
import { Text } from '@/components/common/Text';
import { KitCard } from '@/components/kit/KitCard';
import type { CatalogSummary } from '@/domain/catalog';
import { formatCount, joinDetails } from '@/domain/formatText';
import { SPACING } from '@/theme/metrics';

import { useIsNarrowWindow } from './useIsNarrowWindow';

interface CatalogCardProps {
  summary: CatalogSummary;
  isOwned: boolean;
  onAdd(summary: CatalogSummary): void;
}

export const CatalogCard = memo(function CatalogCard({
  summary,
  isOwned,
  onAdd,
}: CatalogCardProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const hasPartList = summary.sectionCount > 0;

  function openPreview(): void {
    Keyboard.dismiss();
    navigation.navigate('CatalogKit', { summary });
  }

  return (
    <KitCard
      kit={summary}
      details={joinDetails(
        summary.scale,
        hasPartList && formatCount(summary.sectionCount, 'section'),
      )}
      status={
        !hasPartList && (
          <Text variant="detail" color="warningText">
            No part list yet
          </Text>
        )
      }
      accessory={
        <View style={[styles.accessory, isNarrow && styles.stacked]}>
          {isOwned && <StatusChip label="Owned" tone="success" />}
          <IconButton
            label="Add to backlog"
            icon={Plus}
            variant="tinted"
            onPress={() => onAdd(summary)}
          />
        </View>
      }
      onPress={openPreview}
    />
  );
});

const styles = StyleSheet.create({
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  stacked: {
    flexDirection: 'column',
    alignItems: 'flex-end',
    paddingLeft: 0,
    paddingRight: SPACING.xs,
  },
});
