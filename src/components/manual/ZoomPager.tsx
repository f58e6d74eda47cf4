import { type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { Gallery, type GalleryRefType, type PanGestureEvent } from 'react-native-zoom-toolkit';

import { useLatestCallback } from '@/hooks/useLatestCallback';
import { SPACING } from '@/theme/metrics';

/** The current item and its two neighbours. No other full-size image is in memory. */
const MOUNTED_ITEM_COUNT = 3;
const ITEM_GAP = SPACING.base;
const MAX_SCALE = 4;
const MIN_SWIPE_DISTANCE = 56;

interface ZoomPagerProps<Item> {
  items: Item[];
  index: number;
  renderItem(item: Item, index: number): ReactElement;
  /** Can receive an index one past either end. */
  onSwipe(index: number): void;
  onTap(): void;
}

/** Pinch and double-tap zoom with page swipes, controlled by `index`. */
export function ZoomPager<Item>({
  items,
  index,
  renderItem,
  onSwipe,
  onTap,
}: ZoomPagerProps<Item>): ReactElement {
  const gallery = useRef<GalleryRefType>(null);
  const galleryIndex = useRef(index);
  const isSwipePending = useRef(false);

  useLayoutEffect(() => {
    if (galleryIndex.current === index) return;
    galleryIndex.current = index;
    isSwipePending.current = false;
    gallery.current?.setIndex(index);
  }, [index]);

  // Gallery rebuilds its gestures when a callback changes, so these three are stable.
  const startSwipe = useCallback(() => {
    isSwipePending.current = true;
  }, []);

  // Gallery also reports each `setIndex`, late enough to undo a second tap on Next.
  const completeSwipe = useLatestCallback((newIndex: number) => {
    if (!isSwipePending.current) return;
    galleryIndex.current = newIndex;
    onSwipe(newIndex);
  });

  // Gallery turns the page only for a flick within 175 ms, or for a drag across half its width.
  const completeShortSwipe = useLatestCallback(
    ({ translationX, translationY }: PanGestureEvent) => {
      const state = gallery.current?.getState();
      const distance = Math.abs(translationX);
      if (state?.scale !== 1 || distance < Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY)))
        return;
      if (distance > (state.containerSize.width + ITEM_GAP) / 2) return;
      onSwipe(index - Math.sign(translationX));
    },
  );

  return (
    <Gallery
      ref={gallery}
      data={items}
      initialIndex={index}
      windowSize={MOUNTED_ITEM_COUNT}
      gap={ITEM_GAP}
      maxScale={MAX_SCALE}
      // "bounce" disables swipes until its animation finishes, and a page turn cancels that.
      scaleMode="clamp"
      tapOnEdgeToItem={false}
      renderItem={renderItem}
      onTap={onTap}
      onPanStart={startSwipe}
      onPanEnd={completeShortSwipe}
      onIndexChange={completeSwipe}
    />
  );
}
