import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { formatCount } from '@/domain/formatText';
import { useDraftPhotos } from '@/hooks/editor/useDraftPhotos';
import { useServices } from '@/hooks/useServices';
import { useDraft } from '@/stores/useKitDraftStore';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

export function ManualPhotosCard(): ReactElement {
  const navigation = useNavigation();
  const kitId = useDraft(draft => draft.kitId);
  const isNew = useDraft(draft => draft.isNew);
  const pageCount = useDraft(draft => draft.pages.length);
  return (
    <>
      <SectionTitle
        title="Manual"
        detail={pageCount > 0 ? formatCount(pageCount, 'page') : undefined}
      />
      <Card>
        {isNew ? (
          <DraftPhotos />
        ) : (
          <ListRow
            label="Manual pages"
            description="Add, reorder and rotate photos. These changes are saved at once."
            icon={BookOpen}
            onPress={() => navigation.navigate('ManualPages', { kitId })}
          />
        )}
      </Card>
    </>
  );
}

function DraftPhotos(): ReactElement {
  const styles = useStyles();
  const { fileStore } = useServices();
  const pages = useDraft(draft => draft.pages);
  const { showSourceMenu, removePage } = useDraftPhotos();
  return (
    <>
      <ListRow
        label="Add manual photos"
        description="Optional. Read the pages here as you build."
        icon={ImagePlus}
        onPress={showSourceMenu}
      />
      {pages.length > 0 && (
        <FlashList
          horizontal
          data={pages}
          keyExtractor={page => page.imageUri}
          contentContainerStyle={styles.pages}
          renderItem={({ item, index }) => (
            <View style={styles.page}>
              <Image
                source={{ uri: fileStore.getFileUri(item.thumbnailUri) }}
                style={styles.image}
              />
              <Text variant="caption" color="textSecondary" isCentered isCompact>
                {`Page ${index + 1}`}
              </Text>
              <View style={styles.remove}>
                <IconButton
                  label={`Remove page ${index + 1}`}
                  icon={X}
                  onPress={() => removePage(item)}
                />
              </View>
            </View>
          )}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  pages: { paddingLeft: SPACING.md, paddingBottom: SPACING.md },
  page: { gap: SPACING.xs, paddingTop: SPACING.md, paddingRight: SPACING.md },
  image: {
    width: 96,
    height: 128,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceMuted,
  },
  remove: { position: 'absolute', top: 0, right: 0 },
}));
