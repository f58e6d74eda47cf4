import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { ManualPage } from '@/domain/kit';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { PageThumbnail } from './PageThumbnail';

const THUMBNAIL_SIZE = { width: 42, height: 56 };

interface ThumbnailStripProps {
  pages: ManualPage[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function ThumbnailStrip({
  pages,
  selectedIndex,
  onSelect,
}: ThumbnailStripProps): ReactElement {
  const styles = useStyles();
  const list = useRef<FlashListRef<ManualPage>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    if (!isLoaded) return;
    void list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [isLoaded, selectedIndex]);

  return (
    <View style={styles.strip}>
      <FlashList
        ref={list}
        horizontal
        data={pages}
        extraData={selectedIndex}
        keyExtractor={page => page.id}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: page, index }) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              role="radio"
              aria-label={`Page ${page.pageNo}`}
              aria-checked={isSelected}
              onPress={() => onSelect(index)}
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
        }}
        onLoad={() => setIsLoaded(true)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { height: 86, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER - SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.background, borderRadius: RADIUS.md },
  selectedRing: { borderColor: colors.accent },
}));
