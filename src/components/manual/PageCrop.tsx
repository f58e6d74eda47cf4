import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { Image, type ImageStyle, PixelRatio, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { Crop, ManualPage } from '@/domain/kit';
import { getCropAspectRatio, WHOLE_PAGE } from '@/domain/manual/crop';
import type { Size } from '@/hooks/useLayoutSize';
import { useServices } from '@/hooks/useServices';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

interface PageCropProps {
  page: ManualPage;
  crop?: Crop;
  /** The crop keeps its aspect ratio, and is as large as fits. */
  maxSize: Size;
  /** Reads the page's small file. */
  isThumbnail?: boolean;
}

/** Shows a page, or exactly one crop of it. */
export function PageCrop({
  page,
  crop = WHOLE_PAGE,
  maxSize,
  isThumbnail,
}: PageCropProps): ReactElement {
  const styles = useStyles();
  const { fileStore } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const path = isThumbnail ? page.thumbnailUri : page.imageUri;

  if (failedPath === path) return <MissingImage size={maxSize} isThumbnail={isThumbnail} />;

  const size = fitContainer(getCropAspectRatio(page, crop), maxSize);
  const pageSize = { width: size.width / crop.w, height: size.height / crop.h };
  const offset = { left: -crop.x * pageSize.width, top: -crop.y * pageSize.height };
  return (
    <View testID={isThumbnail ? undefined : 'page-crop'} style={[styles.frame, size]}>
      <Image
        key={path}
        testID={isThumbnail ? 'page-thumbnail' : 'page-image'}
        source={{ uri: fileStore.getFileUri(path) }}
        // Android otherwise downsamples a local file, which blurs the zoom. A stored page has at
        // most 4,096 pixels a side, which is safe to draw whole.
        resizeMethod="none"
        resizeMode="stretch"
        fadeDuration={0}
        style={[styles.image, offset, isThumbnail ? pageSize : getFullSizeStyle(page, pageSize)]}
        onError={() => setFailedPath(path)}
      />
    </View>
  );
}

/** iOS decodes an image at its layout size, so the layout has every pixel and a transform fits it. */
function getFullSizeStyle(page: ManualPage, visibleSize: Size): ImageStyle {
  const width = page.width / PixelRatio.get();
  const height = page.height / PixelRatio.get();
  return {
    width,
    height,
    transformOrigin: 'top left',
    transform: [{ scale: visibleSize.width / width }],
  };
}

function MissingImage({ size, isThumbnail }: { size: Size; isThumbnail?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.missing, size]}>
      <Icon icon={ImageOff} color="textSecondary" size={isThumbnail ? 20 : 40} strokeWidth={1.75} />
      {!isThumbnail && (
        <View style={styles.missingTexts}>
          <Text variant="heading" isCentered isCompact>
            This page’s photo is missing
          </Text>
          <Text variant="detail" color="textSecondary" isCentered isCompact>
            Its file is no longer on this phone. Replace the photo in Edit pages, and its steps will
            show again.
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.paper },
  image: { position: 'absolute' },
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.track,
  },
  missingTexts: { maxWidth: 300, gap: SPACING.xs, paddingHorizontal: SPACING.base },
}));
