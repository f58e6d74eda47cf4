import { FlashList } from '@shopify/flash-list';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { ManualPage } from '@/domain/kit';
import { useServices } from '@/hooks/useServices';
import { GUTTER, RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

/** Shows the thumbnails straight from the catalog server. */
export function CatalogPageStrip({ pages }: { pages: readonly ManualPage[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        tabIndex={0}
        data={pages}
        keyExtractor={page => page.id}
        renderItem={({ item }) => <PageThumbnail page={item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

function PageThumbnail({ page }: { page: ManualPage }): ReactElement {
  const styles = useStyles();
  const uri = useServices().catalogApi.getImageUrl(page.thumbnailUri);
  // Holds a URI and not a flag, because the list recycles this component for other pages.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View accessible role="img" aria-label={`Page ${page.pageNo}`} style={styles.page}>
      <View style={styles.frame}>
        {failedUri === uri ? (
          <Icon icon={ImageOff} color="textSecondary" />
        ) : (
          <Image
            source={{ uri }}
            style={StyleSheet.absoluteFill}
            onError={() => setFailedUri(uri)}
          />
        )}
      </View>
      <Text variant="caption" color="textSecondary" isCentered isCompact>
        {page.pageNo}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER - SPACING.xs },
  page: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  frame: {
    width: 92,
    height: 136,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surface,
  },
}));
