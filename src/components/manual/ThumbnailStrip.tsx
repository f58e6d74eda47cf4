import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { ManualPage } from '@/domain/kit';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { PageThumbnail } from './PageThumbnail';

const THUMBNAIL_SIZE = { width: 42, height: 56 };
const RING_WIDTH = SPACING.xs;
const ITEM_WIDTH = THUMBNAIL_SIZE.width + 2 * RING_WIDTH;
const CONTENT_PADDING = GUTTER - RING_WIDTH;

interface ThumbnailStripProps {
  pages: ManualPage[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Keeps the selected page in the centre. */
export function ThumbnailStrip({
  pages,
  selectedIndex,
  onSelect,
}: ThumbnailStripProps): ReactElement {
  const styles = useStyles();
  const list = useRef<FlashListRef<ManualPage>>(null);
  const selectIndex = useLatestCallback(onSelect);
  const [size, onLayout] = useLayoutSize();
  const stripWidth = size?.width ?? 0;
  const centreSelection = useCallback(() => {
    const itemCentre = CONTENT_PADDING + (selectedIndex + 0.5) * ITEM_WIDTH;
    const offset = Math.max(0, itemCentre - stripWidth / 2);
    list.current?.scrollToOffset({ offset, animated: false });
  }, [selectedIndex, stripWidth]);
  useEffect(centreSelection, [centreSelection]);

  return (
    <View style={styles.strip} onLayout={onLayout}>
      <FlashList
        ref={list}
        horizontal
        data={pages}
        extraData={selectedIndex}
        keyExtractor={page => page.id}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <StripItem page={item} isSelected={index === selectedIndex} onSelect={selectIndex} />
        )}
        onLoad={centreSelection}
      />
    </View>
  );
}

const StripItem = memo(function StripItem({
  page,
  isSelected,
  onSelect,
}: Pick<ThumbnailStripProps, 'onSelect'> & {
  page: ManualPage;
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`Page ${page.pageNo}`}
      aria-checked={isSelected}
      onPress={() => onSelect(page.pageNo - 1)}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <PageThumbnail page={page} size={THUMBNAIL_SIZE} />
      </View>
      <Text
        variant="caption"
        color={isSelected ? 'accentText' : 'textSecondary'}
        isCentered
        isCompact
      >
        {page.pageNo}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  strip: { height: 86, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: CONTENT_PADDING },
  ring: {
    padding: RING_WIDTH / 2,
    borderWidth: RING_WIDTH / 2,
    borderColor: colors.background,
    borderRadius: RADIUS.md,
  },
  selectedRing: { borderColor: colors.accent },
}));
