import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { formatCount } from '@/domain/formatText';
import type { PartKey } from '@/domain/kitDraft/kitDraft';
import { addParts, type LabelledPart } from '@/domain/kitDraft/partEdits';
import { sumQuantity } from '@/domain/partIndex';
import { editDraftWithUndo } from '@/stores/useKitDraftStore';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { PartChipRow, splitIntoChunks } from './PartChipRow';

interface SectionPartListProps {
  sectionId: string;
  parts: LabelledPart[];
  /** Offers to double the parts that were entered before "Build two" was turned on. */
  isDoubling: boolean;
  onEditPart(partKey: PartKey): void;
}

export function SectionPartList({
  sectionId,
  parts,
  isDoubling,
  onEditPart,
}: SectionPartListProps): ReactElement {
  const navigation = useNavigation();
  return (
    <FlashList
      data={splitIntoChunks(parts)}
      renderItem={({ item }) => <PartChipRow {...item} onPressPart={onEditPart} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_PADDING}
      ListHeaderComponent={
        <Row isWrapping style={styles.titleRow}>
          <SectionTitle title="Parts" detail={formatCount(sumQuantity(parts), 'piece')} />
          {isDoubling && parts.length > 0 && (
            <Button
              label="Double all"
              variant="link"
              onPress={() =>
                editDraftWithUndo('Doubled every part', draft => addParts(draft, sectionId, parts))
              }
            />
          )}
        </Row>
      }
      ListEmptyComponent={
        <Card style={styles.empty}>
          <Text variant="detail" color="textSecondary" isCentered>
            Choose a runner below, and tap each number that the manual shows. Tap it again for one
            more.
          </Text>
        </Card>
      }
      ListFooterComponent={
        <Button
          label="Type or paste a list"
          icon={ClipboardPaste}
          style={styles.listButton}
          onPress={() => navigation.navigate('PartListImport', { sectionId })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: TOUCH_TARGET, justifyContent: 'space-between', alignContent: 'center' },
  empty: { padding: SPACING.base },
  listButton: { marginTop: SPACING.md },
});
