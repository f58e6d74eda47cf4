import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Crop, ManualPage } from '@/domain/kit';
import type { Size } from '@/hooks/useLayoutSize';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { PageCrop } from './PageCrop';

const ROW_THUMBNAIL_SIZE = { width: 56, height: 56 };

interface PageThumbnailProps {
  page: ManualPage;
  crop?: Crop;
  size?: Size;
}

export const PageThumbnail = memo(function PageThumbnail({
  size = ROW_THUMBNAIL_SIZE,
  ...props
}: PageThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, size]}>
      <PageCrop {...props} maxSize={size} isThumbnail />
      <View style={styles.outline} />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.track,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: RADIUS.sm,
  },
}));
