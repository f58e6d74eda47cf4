import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import type { StepDraft } from '@/domain/manual/stepDraft';
import type { ManualData } from '@/hooks/useManualData';
import { GUTTER, SPACING } from '@/theme/metrics';

import { CropCanvas } from './CropCanvas';
import { CropPresetSheet } from './CropPresetSheet';
import { SectionSelector } from './SectionSelector';
import { StepPartSelector } from './StepPartSelector';

interface StepFormProps {
  data: ManualData;
  /** Absent for a new step. */
  stepId: string | undefined;
  draft: StepDraft;
  onChange(changes: Partial<StepDraft>): void;
}

export function StepForm({ data, stepId, draft, onChange }: StepFormProps): ReactElement {
  const { manual, partIndex } = data;
  const { page, crop, section, partIds } = draft;
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const otherSteps = (manual.stepsByPageId[page.id] ?? []).filter(step => step.id !== stepId);
  const previousPage = manual.pages[page.pageNo - 2];
  const nextPage = manual.pages[page.pageNo];

  return (
    <View style={styles.form}>
      <CropCanvas
        page={page}
        crop={crop}
        otherSteps={otherSteps}
        onChange={newCrop => onChange({ crop: newCrop })}
      />
      <Row>
        <IconButton
          label="Previous page"
          icon={ChevronLeft}
          disabled={previousPage === undefined}
          onPress={() => onChange({ page: previousPage })}
        />
        <Text aria-live="polite" variant="label" isCentered isCompact>
          {`Page ${page.pageNo} of ${manual.pages.length}`}
        </Text>
        <IconButton
          label="Next page"
          icon={ChevronRight}
          disabled={nextPage === undefined}
          onPress={() => onChange({ page: nextPage })}
        />
        <View style={styles.spacer} />
        <IconButton
          label="Choose an area"
          icon={LayoutGrid}
          variant="tinted"
          onPress={() => setIsPresetSheetOpen(true)}
        />
      </Row>
      <SectionSelector
        sections={partIndex.sections}
        selected={section}
        onSelect={newSection => onChange({ section: newSection, partIds: [] })}
      />
      <StepPartSelector
        section={section}
        partIds={partIds}
        onChange={newPartIds => onChange({ partIds: newPartIds })}
      />
      {isPresetSheetOpen && (
        <CropPresetSheet
          onSelect={newCrop => onChange({ crop: newCrop })}
          onDismiss={() => setIsPresetSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: SPACING.sm, paddingHorizontal: GUTTER },
  spacer: { flex: 1 },
});
