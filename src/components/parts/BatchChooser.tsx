import { FlashList } from '@shopify/flash-list';
import { sumBy, xor } from 'es-toolkit';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SECTION_STATE_CHIPS } from '@/components/build/SectionStateChip';
import { Divider } from '@/components/common/Card';
import { CheckMark } from '@/components/common/Checkbox';
import { Chip } from '@/components/common/Chip';
import { ListRow } from '@/components/common/ListRow';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { Row } from '@/components/common/Row';
import { ScreenFooter } from '@/components/common/Screen';
import { Sheet } from '@/components/overlay/Sheet';
import { formatCount, joinDetails } from '@/domain/formatText';
import type { IndexedSection } from '@/domain/partIndex';
import { getCutQuantity, getSectionProgress, isSectionDone } from '@/domain/progress';
import { useSaveBatch } from '@/hooks/useBatch';
import { useProgress } from '@/hooks/useBuild';
import { GUTTER, SPACING } from '@/theme/metrics';

interface BatchChooserProps {
  buildId: string;
  sections: readonly IndexedSection[];
  initialSectionIds: readonly string[];
  onDismiss(): void;
}

export function BatchChooser(props: BatchChooserProps): ReactElement {
  return (
    <Sheet title="Sections to cut together" isFullHeight onDismiss={props.onDismiss}>
      <SectionChoices {...props} />
    </Sheet>
  );
}

function SectionChoices({
  buildId,
  sections,
  initialSectionIds,
  onDismiss,
}: BatchChooserProps): ReactElement {
  const progress = useProgress(buildId, buildProgress => buildProgress);
  const { mutate: saveBatch, isPending } = useSaveBatch(buildId);
  const [sectionIds, setSectionIds] = useState([...initialSectionIds]);
  const allIds = sections.map(section => section.id);
  const selectedSections = sections.filter(section => sectionIds.includes(section.id));
  const totalQuantity = sumBy(selectedSections, section => section.totalQuantity);

  function describeSection(section: IndexedSection): string {
    return joinDetails(
      `${getCutQuantity(progress, section.entries)}/${section.totalQuantity} cut`,
      SECTION_STATE_CHIPS[getSectionProgress(progress, section.id).state].label,
    );
  }

  return (
    <>
      <Row isWrapping style={styles.presets}>
        <Chip label="All" onPress={() => setSectionIds(allIds)} />
        <Chip
          label="Not done"
          onPress={() => setSectionIds(allIds.filter(id => !isSectionDone(progress, id)))}
        />
        <Chip label="None" onPress={() => setSectionIds([])} />
      </Row>
      <Divider />
      <FlashList
        data={sections}
        keyExtractor={section => section.id}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow
            role="checkbox"
            aria-checked={sectionIds.includes(item.id)}
            label={item.name}
            description={describeSection(item)}
            accessory={<CheckMark checked={sectionIds.includes(item.id)} />}
            onPress={() => setSectionIds(ids => xor(ids, [item.id]))}
          />
        )}
      />
      <Divider />
      <ScreenFooter>
        <PrimaryButton
          label={
            sectionIds.length > 0
              ? `List ${formatCount(totalQuantity, 'part')}`
              : 'Choose a section'
          }
          icon={Layers}
          disabled={sectionIds.length === 0 || isPending}
          onPress={() => saveBatch(sectionIds, { onSuccess: onDismiss })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.xs },
});
